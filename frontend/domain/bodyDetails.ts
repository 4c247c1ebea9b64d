/** The body details form: its text values, its rules, and conversion between unit systems. */
import { z } from 'zod/v3';

import type { BodyUnits, Profile, Sex } from './models';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  formatNumberInput,
  parseNumberInput,
} from './numberInput';
import { createTextSchema } from './text';
import { CM_PER_INCH, INCHES_PER_FOOT, KG_PER_POUND } from './units';

const WEIGHT_KG = { min: 30, max: 250, message: 'Enter a weight between 30 and 250 kg.' };
const WEIGHT_LB = { min: 66, max: 551.2, message: 'Enter a weight between 66 and 551 lb.' };
const HEIGHT_CM = { min: 120, max: 230, message: 'Enter a height between 120 and 230 cm.' };
const HEIGHT_INCHES = { min: 47, max: 91, message: 'Enter a height from 3 ft 11 to 7 ft 7.' };
const AGE = { min: 17, max: 120, isInteger: true, message: 'Enter an age between 17 and 120.' };
const DISPLAY_NAME_MAX_LENGTH = 40;

export type BodyDetails = Pick<
  Profile,
  'displayName' | 'bodyUnits' | 'weightKg' | 'heightCm' | 'birthYear' | 'sex'
>;

export interface BodyFormValues {
  displayName: string;
  bodyUnits: BodyUnits;
  /** Kilograms or pounds. */
  weight: string;
  /** Centimetres or feet. */
  height: string;
  heightInches: string;
  age: string;
  sex: Sex | null;
}

/** The imperial limits are rounded outwards, so a converted value can pass the metric one. */
function fitToRange(value: number, { min, max }: { min: number; max: number }): number {
  return Math.min(max, Math.max(min, Number(value.toFixed(2))));
}

export function createBodySchema(
  bodyUnits: BodyUnits,
  currentYear: number,
): z.ZodType<BodyDetails, z.ZodTypeDef, BodyFormValues> {
  const isMetric = bodyUnits === 'metric';
  const fields = z.object({
    displayName: createTextSchema({ maxLength: DISPLAY_NAME_MAX_LENGTH }),
    bodyUnits: z.enum(['metric', 'imperial']),
    weight: createNumberSchema(isMetric ? WEIGHT_KG : WEIGHT_LB),
    height: createNumberSchema(
      isMetric ? HEIGHT_CM : { min: 3, max: 7, isInteger: true, message: HEIGHT_INCHES.message },
    ),
    heightInches: createOptionalNumberSchema({ min: 0, max: 11.9, message: 'Enter 0 to 11.' }),
    age: createNumberSchema(AGE),
    sex: z
      .custom<Sex | null>()
      .pipe(z.enum(['female', 'male', 'other'], { message: 'Choose one.' })),
  });

  return fields.transform(({ displayName, weight, height, heightInches, age, sex }, context) => {
    const totalInches = height * INCHES_PER_FOOT + (heightInches ?? 0);
    if (!isMetric && (totalInches < HEIGHT_INCHES.min || totalInches > HEIGHT_INCHES.max)) {
      context.addIssue({ code: 'custom', path: ['height'], message: HEIGHT_INCHES.message });
    }
    return {
      displayName: displayName || null,
      bodyUnits,
      weightKg: fitToRange(isMetric ? weight : weight * KG_PER_POUND, WEIGHT_KG),
      heightCm: fitToRange(isMetric ? height : totalInches * CM_PER_INCH, HEIGHT_CM),
      birthYear: currentYear - age,
      sex,
    };
  });
}

function formatWeightInput(weightKg: number, bodyUnits: BodyUnits): string {
  return formatNumberInput(bodyUnits === 'metric' ? weightKg : weightKg / KG_PER_POUND, 1);
}

function formatHeightInputs(heightCm: number, bodyUnits: BodyUnits) {
  if (bodyUnits === 'metric') return { height: formatNumberInput(heightCm, 0), heightInches: '' };
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return {
    height: String(Math.floor(totalInches / INCHES_PER_FOOT)),
    heightInches: String(totalInches % INCHES_PER_FOOT),
  };
}

export function createEmptyBodyForm(bodyUnits: BodyUnits): BodyFormValues {
  return {
    displayName: '',
    bodyUnits,
    weight: '',
    height: '',
    heightInches: '',
    age: '',
    sex: null,
  };
}

export function createBodyForm(details: BodyDetails, currentYear: number): BodyFormValues {
  return {
    displayName: details.displayName ?? '',
    bodyUnits: details.bodyUnits,
    weight: formatWeightInput(details.weightKg, details.bodyUnits),
    ...formatHeightInputs(details.heightCm, details.bodyUnits),
    age: String(currentYear - details.birthYear),
    sex: details.sex,
  };
}

/** Rewrites the typed weight and height in `bodyUnits`. */
export function convertBodyForm(values: BodyFormValues, bodyUnits: BodyUnits): BodyFormValues {
  if (values.bodyUnits === bodyUnits) return values;
  const wasMetric = values.bodyUnits === 'metric';
  const weight = parseNumberInput(values.weight);
  const height = parseNumberInput(values.height);
  const converted = { ...values, bodyUnits, heightInches: '' };

  if (weight !== null) {
    converted.weight = formatWeightInput(wasMetric ? weight : weight * KG_PER_POUND, bodyUnits);
  }
  if (height === null) return converted;
  const totalInches = height * INCHES_PER_FOOT + (parseNumberInput(values.heightInches) ?? 0);
  const heightCm = wasMetric ? height : totalInches * CM_PER_INCH;
  return { ...converted, ...formatHeightInputs(heightCm, bodyUnits) };
}

/** Only the fields that read differently, so rounding for display never alters a stored value. */
export function getBodyChanges(stored: BodyDetails, edited: BodyDetails): Partial<BodyDetails> {
  const { bodyUnits } = edited;
  const formatHeightText = (heightCm: number) =>
    Object.values(formatHeightInputs(heightCm, bodyUnits)).join();
  const isWeightChanged =
    formatWeightInput(stored.weightKg, bodyUnits) !== formatWeightInput(edited.weightKg, bodyUnits);
  const isHeightChanged = formatHeightText(stored.heightCm) !== formatHeightText(edited.heightCm);

  return {
    ...(stored.displayName !== edited.displayName && { displayName: edited.displayName }),
    ...(stored.bodyUnits !== bodyUnits && { bodyUnits }),
    ...(isWeightChanged && { weightKg: edited.weightKg }),
    ...(isHeightChanged && { heightCm: edited.heightCm }),
    ...(stored.birthYear !== edited.birthYear && { birthYear: edited.birthYear }),
    ...(stored.sex !== edited.sex && { sex: edited.sex }),
  };
}

export function formatBodyDetails(details: BodyDetails, currentYear: number): string {
  const { weight, height, heightInches, age } = createBodyForm(details, currentYear);
  return details.bodyUnits === 'metric'
    ? `${weight} kg · ${height} cm · ${age} years`
    : `${weight} lb · ${height} ft ${heightInches} in · ${age} years`;
}
