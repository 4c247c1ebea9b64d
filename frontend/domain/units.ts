import type { DistanceUnit } from './models';

export const METRES_PER_UNIT: Record<DistanceUnit, number> = { km: 1000, mi: 1609.344 };
export const KG_PER_POUND = 0.45359237;
export const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

const METRES_PER_FOOT = 0.3048;

export function convertMetresToUnit(distanceM: number, unit: DistanceUnit): number {
  return distanceM / METRES_PER_UNIT[unit];
}

export function convertUnitToMetres(distance: number, unit: DistanceUnit): number {
  return distance * METRES_PER_UNIT[unit];
}

export function convertMetresToFeet(lengthM: number): number {
  return lengthM / METRES_PER_FOOT;
}
