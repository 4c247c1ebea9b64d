import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useProfile } from '../../contexts/ProfileContext';
import { formatBeerValue, getBeerNoun } from '../../domain/format';
import type { RunGoal } from '../../domain/recordingGoal';
import { convertUnitToMetres } from '../../domain/units';
import { useRunEstimates } from '../../hooks/useRunEstimates';
import { radii, spacing, useTheme } from '../../theme';

const KIND_OPTIONS = [
  { value: 'beers', label: 'Beers' },
  { value: 'distance', label: 'Distance' },
] as const;

/** In beers, and in the runner's distance unit. The smallest goal is one step. */
const RANGES = { beers: { step: 0.5, max: 20 }, distance: { step: 1, max: 100 } };
const INITIAL_AMOUNTS = { beers: 2, distance: 5 };

interface GoalSheetProps {
  isVisible: boolean;
  hasGoal: boolean;
  onChange: (goal: RunGoal | null) => void;
  onClose: () => void;
}

export function GoalSheet({ isVisible, hasGoal, onChange, onClose }: GoalSheetProps) {
  const { units } = useProfile();
  const { describeGoal } = useRunEstimates();
  const [kind, setKind] = useState<RunGoal['kind']>('beers');
  const [amounts, setAmounts] = useState(INITIAL_AMOUNTS);
  const amount = amounts[kind];
  const { step, max } = RANGES[kind];
  const goal: RunGoal =
    kind === 'beers'
      ? { kind, beers: amount }
      : { kind, distanceM: convertUnitToMetres(amount, units) };

  function handleConfirm(newGoal: RunGoal | null) {
    onChange(newGoal);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title="Set a goal" onClose={onClose}>
      <SegmentedControl label="Goal type" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      <View style={styles.stepper}>
        <StepButton
          icon="remove"
          label="Lower goal"
          disabled={amount <= step}
          onPress={() => setAmounts({ ...amounts, [kind]: amount - step })}
        />
        <View accessible aria-live="polite" style={styles.amount}>
          <Text variant="numberHero" align="center">
            {kind === 'beers' ? formatBeerValue(amount) : amount}
          </Text>
          <Text variant="bodyStrong" align="center">
            {kind === 'beers' ? getBeerNoun(amount) : units}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {describeGoal(goal)}
          </Text>
        </View>
        <StepButton
          icon="add"
          label="Raise goal"
          disabled={amount >= max}
          onPress={() => setAmounts({ ...amounts, [kind]: amount + step })}
        />
      </View>
      <Button label="Set goal" onPress={() => handleConfirm(goal)} />
      <Button
        label={hasGoal ? 'Remove goal' : 'Cancel'}
        variant="text"
        onPress={() => handleConfirm(null)}
      />
    </Sheet>
  );
}

interface StepButtonProps {
  icon: 'add' | 'remove';
  label: string;
  disabled: boolean;
  onPress: () => void;
}

function StepButton({ icon, label, disabled, onPress }: StepButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.stepButton, { backgroundColor: colors.surfaceMuted }]}
    >
      <Icon name={icon} size={24} color={disabled ? 'border' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  amount: { flex: 1 },
  stepButton: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
