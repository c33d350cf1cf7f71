import { z } from 'zod';
import { instantSchema, route, translationsSchema } from '../core/index.ts';

/** Characters in one text, in one language. */
export const MAX_TERMS_TEXT = 60_000;

export const TERMS_PARTS = ['terms', 'privacy'] as const;
export type TermsPart = (typeof TERMS_PARTS)[number];

export const termsVersionSchema = z.int32().min(1);

/** The operator's terms of use and privacy text, which are published and accepted together. */
export const termsTextsSchema = z.object({
  terms: translationsSchema(MAX_TERMS_TEXT),
  privacy: translationsSchema(MAX_TERMS_TEXT),
});
export type TermsTexts = z.infer<typeof termsTextsSchema>;

export const publishedTermsSchema = termsTextsSchema.extend({
  version: termsVersionSchema,
  publishedAt: instantSchema,
});
export type PublishedTerms = z.infer<typeof publishedTermsSchema>;

export const acceptanceSchema = z.object({
  version: termsVersionSchema,
  acceptedAt: instantSchema,
});
export type Acceptance = z.infer<typeof acceptanceSchema>;

export const termsApi = {
  get: route({
    method: 'GET',
    path: '/terms',
    summary: "The operator's terms and privacy text: the latest version, or the one asked for",
    access: 'public',
    query: z.object({ version: z.coerce.number<number>().pipe(termsVersionSchema).optional() }),
    response: z.object({ published: publishedTermsSchema.nullable() }),
  }),
};

export interface Clause {
  /** Blank for what comes before the first heading. */
  title: string;
  text: string;
}

/** A line that starts with "# " is a heading. Nothing else in the text is markup. */
export function clausesOf(whole: string): Clause[] {
  const pieces = ['', ...whole.split(/^#+ (.*)$/m)].map((piece) => piece.trim());
  return pieces
    .flatMap((title, index) => (index % 2 ? [] : [{ title, text: pieces[index + 1] ?? '' }]))
    .filter(({ title, text }) => title || text);
}
