import type { GpsSignal } from '../domain/recordingSignal';
import type { ColorName } from '../theme';
import { Pill } from './Pill';

const SIGNALS: Record<GpsSignal, { label: string; dotColor: ColorName }> = {
  searching: { label: 'Finding GPS', dotColor: 'textMuted' },
  weak: { label: 'GPS weak', dotColor: 'danger' },
  fair: { label: 'GPS fair', dotColor: 'primary' },
  strong: { label: 'GPS strong', dotColor: 'success' },
};

interface GpsPillProps {
  signal: GpsSignal;
  /** Replaces the signal's name. */
  label?: string;
  variant?: 'muted' | 'floating';
}

export function GpsPill({ signal, label = SIGNALS[signal].label, variant }: GpsPillProps) {
  return <Pill label={label} dotColor={SIGNALS[signal].dotColor} variant={variant} />;
}
