import type { Language } from '@railside/domain/core';
import Mustache from 'mustache';
import type { Context } from '../platform/context.ts';

export interface Link {
  label: string;
  url: string;
}

/** One mail, before it is laid out. */
export interface Letter {
  to: string;
  language: Language;
  subject: string;
  body: string;
  /** To be typed into the app. */
  code?: string;
  button?: Link;
  footnote?: string;
  links?: Link[];
  /** An iCalendar file to attach. */
  calendar?: string;
  /** Where a mail program posts to unsubscribe. */
  unsubscribeUrl?: string;
}

/** Never from a request's host, which its sender chooses. The demo's links stay on its own page's. */
export function linkTo({ config }: Context, path: string, query?: Record<string, string>): string {
  const origin = config.demo ? '' : config.RAILSIDE_PUBLIC_URL;
  return `${origin}${path}${query ? `?${new URLSearchParams(query).toString()}` : ''}`;
}

/** Mustache's own escaping also hides `/` and `=`, which filters that rewrite links misread. */
export function renderHtml(template: string, view: object): string {
  const escape = (text: unknown): string =>
    Mustache.escape(text).replaceAll('&#x2F;', '/').replaceAll('&#x3D;', '=');
  return Mustache.render(template, view, {}, { escape });
}

/** Mail programs keep only inline styles, and many recolour a dark ground. */
export const LETTER = `<div lang="{{language}}" style="max-width:520px;margin:auto;padding:24px;border-radius:18px;background:#F2F6FC;color:#030A17;font:15px/21px Inter,system-ui,sans-serif;overflow-wrap:anywhere">
<p style="margin:0 0 16px;color:#0022FF;font-weight:600">Railside</p>
<h2 dir="auto" style="margin:0 0 12px;font-size:21px;line-height:27px">{{subject}}</h2>
<p dir="auto" style="margin:0;white-space:pre-line">{{body}}</p>
{{#code}}<p style="margin:16px 0 0;font:600 28px/34px ui-monospace,monospace;letter-spacing:3px">{{code}}</p>{{/code}}
{{#button}}<p style="margin:20px 0 0"><a href="{{url}}" style="display:inline-block;padding:14px 24px;border-radius:16px;background:#0022FF;color:#FFFFFF;font-weight:600;text-decoration:none">{{label}}</a></p>{{/button}}
{{#footnote}}<p style="margin:20px 0 0;color:#3D5680;font-size:13px;line-height:18px">{{footnote}}</p>{{/footnote}}
{{#links}}<a href="{{url}}" style="display:inline-block;margin:8px 20px 0 0;padding:12px 0;color:#3D5680;font-size:13px;font-weight:400;text-decoration:underline">{{label}}</a> {{/links}}
</div>`;

const DOCUMENT = `<!doctype html>
<html lang="{{language}}">
<head><meta name="viewport" content="width=device-width, initial-scale=1"><title>{{subject}}</title></head>
<body>${LETTER}</body>
</html>`;

export const htmlOf = (letter: Letter): string => renderHtml(DOCUMENT, letter);

export function textOf({ body, code, button, footnote, links = [] }: Letter): string {
  const written = ({ label, url }: Link): string => `${label}:\n${url}`;
  const parts = [body, code, button && written(button), footnote, ...links.map(written)];
  return `${parts.filter(Boolean).join('\n\n')}\n`;
}
