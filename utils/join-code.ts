export const JOIN_CODE_LENGTH = 6;

const JOIN_LINK_PREFIX = 'tongzhuo://join/';
const JOIN_LINK_PATTERN = new RegExp(`${JOIN_LINK_PREFIX}([a-z0-9]{${JOIN_CODE_LENGTH}})\\b`, 'i');

export function buildJoinLink(code: string): string {
  return `${JOIN_LINK_PREFIX}${code}`;
}

/** Returns the code of the first join link in `text`, such as a shared invitation. */
export function parseJoinLink(text: string): string | undefined {
  return JOIN_LINK_PATTERN.exec(text)?.[1]?.toUpperCase();
}

/** Reads a typed or pasted code. Case, full-width forms, spaces and hyphens are ignored. */
export function normalizeJoinCode(text: string): string {
  return (
    parseJoinLink(text) ??
    text
      .normalize('NFKC')
      .replace(/[\s\u200b-]/g, '')
      .toUpperCase()
  );
}
