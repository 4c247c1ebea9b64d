// Metro does not tree-shake, and zod's v4 entries would add 0.4 MB to the bundle.
import { z } from 'zod/v3';

import { formatInteger } from './format';

const NOTES_MAX_LENGTH = 2000;

// With the u flag, the surrogate range matches only halves that lack their pair.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

interface TextRule {
  /** In code points, as the server counts. */
  maxLength: number;
  /** Makes the field required. */
  emptyMessage?: string;
}

/** Trims `text` and removes NUL and lone surrogates, which the server refuses. */
export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}

export function createTextSchema({ maxLength, emptyMessage }: TextRule) {
  return z
    .string()
    .transform(sanitizeText)
    .refine((text) => emptyMessage === undefined || text !== '', emptyMessage)
    .refine(
      (text) => [...text].length <= maxLength,
      `Use ${formatInteger(maxLength)} characters or fewer.`,
    );
}

/** Blank notes are stored as null. */
export const notesSchema = createTextSchema({ maxLength: NOTES_MAX_LENGTH }).transform(
  (notes) => notes || null,
);
