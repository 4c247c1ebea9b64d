import { Text } from './Text';

const NO_BREAK_SPACE = '\u00A0';

/** Short facts on one line, which wraps between facts and never inside one. */
export function DetailLine({ details }: { details: string[] }) {
  return (
    <Text variant="caption" color="textMuted">
      {details.map((detail) => detail.replaceAll(' ', NO_BREAK_SPACE)).join(' · ')}
    </Text>
  );
}
