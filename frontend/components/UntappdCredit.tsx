import { Text } from './Text';

/** Untappd's terms require a credit wherever its data is shown. */
export function UntappdCredit() {
  return (
    <Text variant="caption" color="textMuted" align="center">
      Data provided by Untappd
    </Text>
  );
}
