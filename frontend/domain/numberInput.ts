import { z } from 'zod/v3';

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,\s]\d{3})+$/;

interface NumberRule {
  min: number;
  max: number;
  /** Shown for any text that is not a number in the range. */
  message: string;
  isInteger?: boolean;
}

/** Accepts a comma or a point as the decimal separator. Returns null for anything else. */
export function parseNumberInput(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

/** In a whole number, a separator before three digits groups thousands: `1,200` is 1200. */
function parseIntegerInput(text: string): number | null {
  if (GROUPED_INTEGER_PATTERN.test(text.trim())) return Number(text.replace(/\D/g, ''));
  const value = parseNumberInput(text);
  return Number.isInteger(value) ? value : null;
}

/** The text for a number field, without trailing zeros. */
export function formatNumberInput(value: number, maxFractionDigits: number): string {
  return String(Number(value.toFixed(maxFractionDigits)));
}

function parseWithRule(text: string, rule: NumberRule, context: z.RefinementCtx): number {
  const value = rule.isInteger ? parseIntegerInput(text) : parseNumberInput(text);
  if (value !== null && value >= rule.min && value <= rule.max) return value;
  context.addIssue({ code: 'custom', message: rule.message, fatal: true });
  return z.NEVER;
}

export function createNumberSchema(rule: NumberRule) {
  return z.string().transform((text, context) => parseWithRule(text, rule, context));
}

/** A blank field gives null; a typed 0 gives 0. */
export function createOptionalNumberSchema(rule: NumberRule) {
  return z
    .string()
    .transform((text, context) => (text.trim() === '' ? null : parseWithRule(text, rule, context)));
}
