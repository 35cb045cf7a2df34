/** Trims single-line input and collapses its runs of white space. */
export function normalizeLine(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
};

/** Returns a key for searches that ignore case, accents and spacing. */
export function toSearchKey(text: string): string {
  return normalizeLine(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøđłı]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Compares department or category names, which are unique regardless of case. */
export function isSameName(first: string, second: string): boolean {
  return normalizeLine(first).toLowerCase() === normalizeLine(second).toLowerCase();
}

// On Hermes, `localeCompare` creates a native collator for each comparison.
const nameCollator = new Intl.Collator();

export function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}
