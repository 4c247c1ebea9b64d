import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { FieldFrame, getFieldBoxStyle } from '../../components/FieldFrame';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../contexts/ServicesContext';
import {
  convertFromWallClock,
  convertToWallClock,
  formatStartTime,
  getUtcOffsetMin,
} from '../../domain/calendar';
import { useCalendar } from '../../hooks/useCalendar';
import { spacing, useTheme } from '../../theme';

interface StartFieldProps {
  startedAtMs: number;
  /** The offset that a saved workout keeps. Defaults to the phone's. */
  utcOffsetMin?: number;
  error?: string;
  onChange: (startedAtMs: number) => void;
}

export function StartField({ startedAtMs, utcOffsetMin, error, onChange }: StartFieldProps) {
  const { colors } = useTheme();
  const { today } = useCalendar();
  const { clock, DateTimePicker } = useServices().device;
  const [isPicking, setIsPicking] = useState(false);
  const getOffsetMin = (timestampMs: number) => utcOffsetMin ?? getUtcOffsetMin(timestampMs);
  const getWallClock = (timestampMs: number) =>
    convertToWallClock(timestampMs, getOffsetMin(timestampMs));
  const text = formatStartTime({ startedAtMs, utcOffsetMin: getOffsetMin(startedAtMs) }, today);

  function handlePress() {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function handleConfirm(wallClock: Date) {
    setIsPicking(false);
    onChange(convertFromWallClock(wallClock, getOffsetMin(wallClock.getTime())));
  }

  return (
    <FieldFrame label="Started" error={error}>
      <Touchable
        aria-label={`Started: ${text}`}
        onPress={handlePress}
        style={getFieldBoxStyle(colors, error ? 'invalid' : 'idle')}
      >
        <Text variant="bodyStrong" style={styles.value}>
          {text}
        </Text>
        <Icon name="calendar-outline" size={22} color="textMuted" />
      </Touchable>
      {isPicking && (
        <DateTimePicker
          value={getWallClock(startedAtMs)}
          maximumDate={getWallClock(clock.getNowMs())}
          onConfirm={handleConfirm}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingLeft: spacing.md, fontSize: 17 },
});
