/** A word as it is compared: without case, accents or punctuation. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Finds which key a word is a name of. Each key's other names are separated by commas. */
export function vocabulary<Key extends string>(
  names: Record<Key, string>,
): (word: string) => Key | undefined {
  const squeeze = (word: string): string => fold(word).replaceAll(' ', '');
  const keys = new Map(
    (Object.entries(names) as [Key, string][]).flatMap(([key, others]) =>
      [key, ...others.split(',').filter(Boolean)].map((name) => [squeeze(name), key] as const),
    ),
  );
  return (word) => keys.get(squeeze(word));
}

/** Longer than any heading, type or name. A longer cell is free text, and is not looked up. */
export const LONGEST_NAME = 120;

/** Finds the first key that has one of its words or phrases somewhere in a text. */
export function keywords<Key extends string>(
  phrases: Record<Key, string>,
): (text: string) => Key | undefined {
  const patterns = (Object.entries(phrases) as [Key, string][]).map(
    ([key, list]) => [key, new RegExp(`(^| )(${list.replaceAll(',', '|')})( |$)`)] as const,
  );
  return (text) => {
    const folded = fold(text);
    return patterns.find(([, pattern]) => pattern.test(folded))?.[0];
  };
}

/** Whether a cell says that it holds nothing. */
export const isEmptyCell = (cell: string): boolean => /^([-–—?]*|n\/?a|none|null)$/i.test(cell);

/** A yes or a no. */
export function readAnswer(cell: string): boolean | undefined {
  if (/^(y|yes|true|x|✓|✔|s[ií]|ja|oui)$/i.test(cell)) return true;
  return /^(n|no|false|nein|non)$/i.test(cell) ? false : undefined;
}
