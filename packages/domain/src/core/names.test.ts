import { expect, test } from 'vitest';
import { cleanName, visibleName } from './names.ts';

const schema = visibleName(60);

test.each([
  ['a lone zero-width space', '\u200b', ''],
  ['a lone joiner', '\u200d', ''],
  ['a Hangul filler', '\u3164', ''],
  ['a braille blank', '\u2800', ''],
  ['a lone accent', '\u0303', ''],
  ['a bell', 'Test\u0007 rider', 'Test rider'],
  ['a line break', 'Test\r\nrider', 'Test rider'],
  ['a direction override', 'Test \u202erider', 'Test rider'],
  ['a direction isolate', '\u2067Test rider', 'Test rider'],
])('%s is refused in a name, and can be cleaned out', (_, name, cleaned) => {
  expect(schema.safeParse(name).error?.issues).toMatchObject([
    { message: 'Holds a hidden character' },
  ]);
  expect(cleanName(name)).toBe(cleaned);
});

test.each(['Zoë', "D'Or", 'Nin\u0303a', '花', 'علی\u200cرضا', '👩\u200d🌾', '7'])(
  '%s is a name',
  (name) => expect(schema.parse(` ${name} `)).toBe(name),
);
