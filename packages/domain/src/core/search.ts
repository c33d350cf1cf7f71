/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};

/** Without case or accents, so that "canon" finds "Cañón". */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** The words by which a name is found: "O’Brien-Díaz" has "obrien" and "diaz". */
export function nameWords(name: string): string[] {
  return fold(name.replace(/['‘’ʼ`´]/g, ''))
    .split(/[\s.,\u2010-\u2015-]+/)
    .filter(Boolean);
}

/** Whether each word that was typed is part of the name, in any order. */
export function matchesName(name: string, typed: string): boolean {
  const words = nameWords(name).join(' ');
  return nameWords(typed).every((word) => words.includes(word));
}
