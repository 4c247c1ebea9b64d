import type { DistanceUnit } from '../domain/models';
import { SegmentedControl } from './SegmentedControl';

const OPTIONS = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
] as const;

interface DistanceUnitControlProps {
  value: DistanceUnit;
  onChange: (unit: DistanceUnit) => void;
}

export function DistanceUnitControl(props: DistanceUnitControlProps) {
  return <SegmentedControl label="Distances" isLabelVisible options={OPTIONS} {...props} />;
}
