import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../theme';
import type { StandInControls } from '../standIns';
import type { Simulation } from './simulation';

export interface PhoneControlsProps {
  controls: StandInControls;
  simulation: Simulation;
}

interface ChoiceProps<Value> {
  label: string;
  /** Each value by its label. */
  options: Record<string, Value>;
  initialValue: Value;
  onChange: (value: Value) => void;
}

function Choice<Value>({ label, options, initialValue, onChange }: ChoiceProps<Value>) {
  const entries = Object.entries(options);
  const [selectedIndex, setSelectedIndex] = useState(
    entries.findIndex(([, value]) => value === initialValue),
  );
  return (
    <SegmentedControl
      isLabelVisible
      label={label}
      options={entries.map(([optionLabel], index) => ({ label: optionLabel, value: index }))}
      value={selectedIndex}
      onChange={(index) => {
        setSelectedIndex(index);
        onChange(entries[index]![1]);
      }}
    />
  );
}

export function PhoneControls({ controls, simulation }: PhoneControlsProps) {
  const { location, network, foreground, health, push } = controls;

  /** A user changes a permission in system settings, so the app leaves the foreground for it. */
  function changeInSystemSettings(applyChange: () => void): void {
    const wasForeground = foreground.getValue();
    foreground.setValue(false);
    applyChange();
    foreground.setValue(wasForeground);
  }

  return (
    <>
      <Choice
        label="Clock speed during a run"
        options={{ '1×': 1, '10×': 10, '60×': 60 }}
        initialValue={simulation.get().timeFactor}
        onChange={(timeFactor) => simulation.update({ timeFactor })}
      />
      <Choice
        label="Runner"
        options={{ Stand: 0, Walk: 5, Run: 10.5, Fast: 15, Drive: 40 }}
        initialValue={simulation.get().speedKmh}
        onChange={(speedKmh) => simulation.update({ speedKmh })}
      />
      <Choice
        label="GPS"
        options={{ Strong: 6, Weak: 60 }}
        initialValue={location.getStatus().accuracyM}
        onChange={location.setAccuracy}
      />
      <Choice
        label="Location permission"
        options={
          {
            Always: 'always',
            'In use': 'whileUsing',
            Rough: 'approximate',
            Denied: 'denied',
            Off: 'disabled',
          } as const
        }
        initialValue={location.getStatus().permission}
        onChange={(permission) => changeInSystemSettings(() => location.setPermission(permission))}
      />
      <Choice
        label="Network"
        options={{ Online: true, Offline: false }}
        initialValue={network.getValue()}
        onChange={network.setValue}
      />
      <Choice
        label="App"
        options={{ Foreground: true, Background: false }}
        initialValue={foreground.getValue()}
        onChange={foreground.setValue}
      />
      <View style={styles.actions}>
        {Object.entries({
          'Allow health': () => changeInSystemSettings(() => health.setPermission('granted')),
          'Deny health': () => changeInSystemSettings(() => health.setPermission('denied')),
          'Put on a watch': () => health.setWatchWorn(true),
          'Add watch workouts': () => health.addSampleWorkouts(),
          'Send a push message': () => push.emit(),
          'Kill and relaunch': () => window.location.reload(),
        }).map(([label, onPress]) => (
          <Button key={label} label={label} variant="secondary" size="small" onPress={onPress} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
