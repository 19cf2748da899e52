/** Zero-width space, soft hyphen and the direction marks that contact and banking apps copy along. */
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;
/** White space and control characters, which include every kind of line break. */
const SEPARATOR_PATTERN = /[\s\p{Cc}]+/gu;

/** Returns `text` composed (NFC) and trimmed, with single spaces between its words. */
export function toSingleLine(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '').replace(SEPARATOR_PATTERN, ' ').trim().normalize();
}

/** Counts code points, so a surrogate pair is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
