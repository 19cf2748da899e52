/** Unpaired surrogates, and the invisible marks that contact and banking apps copy along. */
const INVISIBLE_PATTERN = /[\p{Cs}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/gu;
/** White space and control characters, which include every kind of line break. */
const SEPARATOR_PATTERN = /[\s\p{Cc}]+/gu;
/** A flag, or a code point with its marks, skin tone and joined emoji. Hermes lacks Intl.Segmenter. */
const GRAPHEME_PATTERN = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\p{M}\u{1f3fb}-\u{1f3ff}]|\u200d.)*/gsu;

/** Returns `text` composed (NFC) and trimmed, with single spaces between its words. */
export function toSingleLine(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '').replace(SEPARATOR_PATTERN, ' ').trim().normalize();
}

/** Counts code points, so a surrogate pair is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** The longest prefix of whole graphemes that is within both limits. */
export function truncateText(text: string, maximumLength: number, maximumBytes: number): string {
  let prefix = '';
  for (const grapheme of text.match(GRAPHEME_PATTERN) ?? []) {
    const candidate = prefix + grapheme;
    if (countCharacters(candidate) > maximumLength || countUtf8Bytes(candidate) > maximumBytes) {
      break;
    }
    prefix = candidate;
  }
  return prefix.trimEnd();
}
