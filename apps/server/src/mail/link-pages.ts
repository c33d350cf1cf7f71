// What the links in a mail open. Scanners fetch such links, so only a button's POST changes anything.
import { LANGUAGES, Refusal, notFound, type Language } from '@railside/domain/core';
import { MAIL_TOPICS, mailApi } from '@railside/domain/mail';
import { targetPath } from '@railside/domain/notifications';
import type { FastifyReply } from 'fastify';
import Negotiator from 'negotiator';
import { userById } from '../accounts/users.ts';
import { serve, type Endpoint } from '../platform/http/endpoint.ts';
import { translatorFor, type Translate } from '../texts/translate.ts';
import { confirmAddress } from './address.ts';
import { confirmationByToken } from './confirmation.ts';
import type { Link } from './letter.ts';
import { sendPage } from './page.ts';
import { turnTopics } from './settings.ts';
import { subscriberOf } from './unsubscribing.ts';

const MAIN = `<main class="narrow">
  <h1>{{title}}</h1>
  <p class="quiet">{{text}}</p>
  {{#actions}}
  {{#posts}}<form method="post" action="{{url}}"><button class="{{style}}">{{label}}</button></form>{{/posts}}
  {{^posts}}<a class="{{style}}" href="{{url}}">{{label}}</a>{{/posts}}
  {{/actions}}
</main>`;

interface Content {
  title: string;
  text: string;
  /** The main one first. */
  actions: (Link & { posts?: true })[];
}

function show(
  reply: FastifyReply,
  language: Language,
  write: (t: Translate) => Content,
): FastifyReply {
  const content = write(translatorFor({ language, timezone: 'UTC' }));
  const actions = content.actions.map((action, place) => ({
    ...action,
    style: place === 0 ? 'button primary' : 'button',
  }));
  return sendPage(reply, MAIN, { ...content, language, actions });
}

/**
 * Mail programs drop a `railside:` link, so the way to the phone app is through a page. It comes
 * second, as it does nothing where the app is not installed.
 */
function waysTo(t: Translate, path: string): Link[] {
  return [
    { label: t('mail.openInBrowser'), url: `/app/${path}` },
    { label: t('mail.openInApp'), url: `railside://${path}` },
  ];
}

const SETTINGS = 'settings/email';

/** A browser is told in words, and anything else gets the API's usual error. */
function refuse(reply: FastifyReply, refusal: unknown = notFound('link')): FastifyReply {
  const asked = new Negotiator(reply.request);
  const inBrowser = asked.mediaType(['application/json', 'text/html']) === 'text/html';
  if (!inBrowser || !(refusal instanceof Refusal)) throw refusal;
  const language = (asked.language([...LANGUAGES]) as Language | undefined) ?? 'en';
  return show(reply.code(refusal.status), language, (t) => ({
    title: t('mail.deadLink.heading'),
    text: t(refusal.code === 'email_taken' ? 'mail.deadLink.taken' : 'mail.deadLink.text'),
    actions: waysTo(t, SETTINGS),
  }));
}

export const linkPages: Endpoint[] = [
  serve(mailApi.confirmPage, async (ctx, { query: { token }, reply }) => {
    const asked = await confirmationByToken(ctx, token);
    if (!asked) return refuse(reply);
    const url = `${mailApi.confirmByLink.path}?token=${token}`;
    return show(reply, (await userById(ctx, asked.userId)).language, (t) => ({
      title: t('mail.confirm.heading'),
      text: asked.email,
      actions: [{ label: t('mail.confirm.button'), url, posts: true }],
    }));
  }),

  serve(mailApi.confirmByLink, async (ctx, { query: { token }, reply }) => {
    const asked = await confirmationByToken(ctx, token);
    if (!asked) return refuse(reply);
    try {
      await confirmAddress(ctx, asked);
    } catch (error) {
      return refuse(reply, error);
    }
    return show(reply, (await userById(ctx, asked.userId)).language, (t) => ({
      title: t('mail.confirm.done'),
      text: asked.email,
      actions: waysTo(t, ''),
    }));
  }),

  serve(mailApi.unsubscribePage, async (ctx, { query: { token, topic }, reply }) => {
    const reader = await subscriberOf(ctx, token);
    if (!reader) return refuse(reply);
    const url = `${mailApi.unsubscribe.path}?token=${token}`;
    return show(reply, reader.language, (t) => ({
      title: t('mail.unsubscribe.link'),
      text: t('mail.unsubscribe.text'),
      actions: [
        ...(topic
          ? [{ label: t(`mail.unsubscribe.only.${topic}`), url: `${url}&topic=${topic}` }]
          : []),
        { label: t('mail.unsubscribe.all'), url },
      ].map((link) => ({ ...link, posts: true })),
    }));
  }),

  serve(mailApi.unsubscribe, async (ctx, { query: { token, topic }, reply }) => {
    const reader = await subscriberOf(ctx, token);
    if (!reader) return refuse(reply);
    await turnTopics(ctx, reader.id, { topics: topic ? [topic] : MAIL_TOPICS, on: false });
    return show(reply, reader.language, (t) => ({
      title: t('mail.unsubscribe.done'),
      text: t('mail.unsubscribe.undo'),
      actions: waysTo(t, SETTINGS),
    }));
  }),

  serve(mailApi.openPage, (_ctx, { query: { lang, ...target }, reply }) =>
    show(reply, lang, (t) => ({
      title: t('mail.open'),
      text: t('mail.needsApp'),
      actions: waysTo(t, targetPath(target)).toReversed(),
    })),
  ),
];
