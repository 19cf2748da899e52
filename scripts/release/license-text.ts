// A notice has "(c)", "©", a year or a capitalised holder; a wrapped line of the terms has none.
const COPYRIGHT_LINE_PATTERN = /^(Copyright|COPYRIGHT):? (\([cC]\)|©|\d{4}|(?!Holder)[A-Z][a-z])/;
const TITLE_PATTERN = /^\(?(The )?(MIT|ISC) Licen[cs]e( \(MIT\))?\)?:?$/i;

export interface ParsedLicense {
  /** The copyright notices, one per line. */
  copyright: string;
  /** The terms, with one line per paragraph, so that a screen can wrap them. */
  text: string;
}

/** Separates a licence file's copyright notices from its terms, which packages then share. */
export function parseLicenseFile(content: string): ParsedLicense {
  const lines = content.split('\n').map((line) => line.replace(/^#+ /, '').trim());
  const copyrightLines = lines.filter((line) => COPYRIGHT_LINE_PATTERN.test(line));
  const paragraphs = lines
    .map((line) => (copyrightLines.includes(line) || TITLE_PATTERN.test(line) ? '' : line))
    .join('\n')
    .split(/\n{2,}/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    // Horizontal rules have no letters.
    .filter((paragraph) => /[a-z]/i.test(paragraph));
  return { copyright: [...new Set(copyrightLines)].join('\n'), text: paragraphs.join('\n\n') };
}

/** Equal for two texts that differ only in case, punctuation and white space. */
export function getComparisonKey(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}
