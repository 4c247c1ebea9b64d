import { z } from 'zod/v3';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an email address, like you@example.com.'),
});

/** Takes the code out of typed or pasted text, such as "123 456" or a line of the email. */
export function extractSignInCode(text: string): string {
  const wholeCode = /\b\d{6}\b/.exec(text)?.[0];
  return wholeCode ?? text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
