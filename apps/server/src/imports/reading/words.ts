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
