import { LANGUAGES, notFound, routePath, type Language } from '@railside/domain/core';
import { providersApi } from '@railside/domain/providers';
import type { FastifyReply, FastifyRequest } from 'fastify';
import Mustache from 'mustache';
import Negotiator from 'negotiator';
import type { Context } from '../../platform/context.ts';
import { publicUrl } from '../../platform/http/public-url.ts';
import { translatorFor, type Translate } from '../../texts/translate.ts';
import { pageOwner, type PageOwner } from './pages.ts';
import { PAGE, PAGE_POLICY } from './template.ts';

const OTHER_LANGUAGE = {
  en: { language: 'es', name: 'Español' },
  es: { language: 'en', name: 'English' },
};

export function pageUrl(ctx: Context, request: FastifyRequest, slug: string): string {
  return publicUrl(ctx, request, routePath(providersApi.page, { slug }));
}

/** The reader's language. What draws a link preview seldom names one, and gets the provider's. */
function languageOf(request: FastifyRequest, own: Language): Language {
  return (new Negotiator(request).language([own, ...LANGUAGES]) as Language | undefined) ?? own;
}

/** All that the page says of a provider. */
function coachView(owner: PageOwner, language: Language, t: Translate): object {
  const { id, displayName: name, kind, background, ratingAvg, ratingCount: count } = owner;
  const disciplines = owner.disciplines.map((one) => t(`page.disciplines.${one}`));
  const average = ratingAvg.toLocaleString(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const prices = [
    ['live', owner.livePricePer30],
    ['critique', owner.critiquePrice],
  ] as const;
  const checked = t(`page.checked.${kind}`);
  return {
    id,
    name,
    background,
    disciplines,
    checked,
    description: t('page.description', { checked, disciplines: disciplines.join(', ') }),
    rating: count > 0 && t(count === 1 ? 'page.oneReview' : 'page.reviews', { average, count }),
    offers: prices.map(([offer, credits]) => ({
      offer: t(`page.${offer}.name`),
      detail: t(`page.${offer}.detail`),
      price: t(credits === 1 ? 'page.oneCredit' : 'page.credits', { credits }),
    })),
    signUp: t('page.signUp'),
    signIn: t('page.signIn'),
    how: t('page.how'),
    inApp: t('page.inApp'),
    about: t('page.about'),
  };
}

export async function sendPage(
  ctx: Context,
  { slug, lang }: { slug: string; lang?: Language },
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const owner = await pageOwner(ctx, slug);
  // A browser is told in words that a page is gone, and anything else gets the API's usual error.
  const wanted = new Negotiator(request).mediaType(['application/json', 'text/html']);
  if (!owner && wanted !== 'text/html') throw notFound('page');
  const language = lang ?? languageOf(request, owner?.language ?? 'en');
  const t = translatorFor({ language, timezone: 'UTC' });
  const picturePath = routePath(providersApi.pagePicture, { slug });
  const view = owner
    ? {
        title: t('page.title', { name: owner.displayName }),
        coach: coachView(owner, language, t),
        url: pageUrl(ctx, request, slug),
        picturePath,
        pictureUrl: publicUrl(ctx, request, picturePath),
      }
    : { title: t('page.gone'), hint: t('page.goneHint'), find: t('page.find') };
  // Mustache's own escaping also hides slashes, which not every reader of link previews decodes.
  const escape = (text: unknown): string => Mustache.escape(text).replaceAll('&#x2F;', '/');
  return reply
    .code(owner ? 200 : 404)
    .type('text/html; charset=utf-8')
    .headers({ 'content-security-policy': PAGE_POLICY, 'content-language': language })
    .send(
      Mustache.render(PAGE, { ...view, language, other: OTHER_LANGUAGE[language] }, {}, { escape }),
    );
}
