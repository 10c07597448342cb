const PRINTABLE_ASCII = /^[ -~]*$/;
const LATIN_LETTER_WITH_ACCENTS = /([a-z])[\u0300-\u036f]+/g;
// Soft hyphens, zero-width joiners and direction marks: keyboards insert them inconsistently.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** Characters that Unicode normalization does not reduce to the form that users type. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
const REPLACEABLE_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/**
 * Removes case and Latin accents and keeps the marks of other scripts. The server applies it to
 * rows and the app to queries, so changing it requires a new snapshot format version.
 */
export function foldSearchText(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(REPLACEABLE_CHARACTERS, (character) => REPLACEMENTS[character] ?? character)
    .replace(LATIN_LETTER_WITH_ACCENTS, '$1')
    .normalize('NFC');
}

/** Returns the distinct folded words of `query`. A row matches when it contains all of them. */
export function splitSearchWords(query: string): string[] {
  return [...new Set(foldSearchText(query).split(/\s+/).filter(Boolean))];
}
