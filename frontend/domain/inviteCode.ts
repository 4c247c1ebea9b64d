export const INVITE_CODE_LENGTH = 8;

const CODE_PATTERN = new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`);

/** Matches both `https://<host>/invite/<code>` and `hopmile://invite/<code>`. */
const LINK_PATTERN = /\/invite\/([a-z0-9]*)/i;

/** The code in an invite link, which may be malformed; null for any other text. */
export function extractLinkCode(text: string): string | null {
  return LINK_PATTERN.exec(text)?.[1] ?? null;
}

/** Accepts lower case, spaces and dashes, and a pasted link or a message that contains one. */
export function parseInviteCode(text: string): string | null {
  const code = (extractLinkCode(text) ?? text).replace(/[\s\-–]/g, '').toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}
