import { expect, test } from 'vitest';
import { en } from './en/index.ts';
import { es } from './es/index.ts';
import { translatorFor } from './translate.ts';

function placeholders(texts: object | string): unknown {
  if (typeof texts === 'string') return texts.match(/{{\w+}}/g)?.sort();
  return Object.entries(texts).map(([key, inner]) => [key, placeholders(inner)]);
}

test('each Spanish text has the placeholders of its English one', () => {
  expect(placeholders(es)).toEqual(placeholders(en));
});

test('an instant is written on the reader’s clock, and each side reads its own text', () => {
  const t = translatorFor({ language: 'es', timezone: 'Europe/Madrid' });
  const start = new Date('2027-01-06T15:30Z');
  expect(t('outcomes.opening', { name: 'Ana', start })).toBe('Con Ana, mié, 6 ene, 16:30 CET.');
  expect(t('outcomes.charged', { side: 'provider', earned: 32 })).toBe('Créditos ganados: 32.');
  expect(t('outcomes.titles.given', { side: 'rider' })).toBe('Clase completada');
});

test.each(['{{stars}}', '$t(video.arrived.title)', '$& <b>&amp;', '{{- rider}}'])(
  'a name such as %s stays text',
  (rider) => {
    const t = translatorFor({ language: 'en', timezone: 'UTC' });
    expect(t('people.reviewed.body', { rider, stars: 4 })).toBe(`${rider} gave you 4 out of 5.`);
  },
);
