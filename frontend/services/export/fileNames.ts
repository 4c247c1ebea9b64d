import { getLocalDateTime } from '../../domain/calendar';
import type { Route, Workout } from '../../domain/models';

// Path separators, characters that Windows forbids, and those with a meaning in a file URI.
const UNSAFE_CHARACTERS = /[\p{Cc}\s/\\:*?"<>|#%.]+/gu;

/** Such as `run-2026-01-15-1805`, in the run's local time. */
export function getRunBaseName({ startedAtMs, utcOffsetMin }: Workout): string {
  const dateTime = getLocalDateTime(startedAtMs, utcOffsetMin);
  return `run-${dateTime.slice(0, 16).replace('T', '-').replace(':', '')}`;
}

export function getRouteBaseName({ name }: Route): string {
  return ['route', ...name.split(UNSAFE_CHARACTERS).filter((part) => part !== '')].join('-');
}

/** Returns a function that numbers repeated names. It ignores case, as most file systems do. */
export function createNameAllocator(): (baseName: string) => string {
  const usedNames = new Set<string>();
  return (baseName) => {
    let name = baseName;
    for (let copyNumber = 2; usedNames.has(name.toLowerCase()); copyNumber++) {
      name = `${baseName}-${copyNumber}`;
    }
    usedNames.add(name.toLowerCase());
    return name;
  };
}
