import { HORSE_PATH } from '@railside/domain/core';
import { PICTURE } from './picture.ts';

/** A page runs no script, and loads only its own picture and type. */
export const PAGE_POLICY =
  "default-src 'none'; img-src 'self'; font-src 'self'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'";

/** The values are LOOK.md's. */
export const STYLE = `
@font-face { font-family: Inter; src: url(/fonts/Inter_400Regular.ttf); font-display: swap }
@font-face { font-family: Inter; font-weight: 600; src: url(/fonts/Inter_600SemiBold.ttf); font-display: swap }
* { box-sizing: border-box; margin: 0 }
body { max-width: 1040px; margin: auto; padding: 0 20px 40px; background: #030A17; color: #FFF; font: 15px/21px Inter, system-ui, sans-serif; overflow-wrap: anywhere }
header { display: flex; align-items: center; justify-content: space-between; min-height: 60px }
a { display: flex; align-items: center; justify-content: center; gap: 8px; min-height: 44px; color: #00BBFF; font-weight: 600; text-align: center; text-decoration: none }
a:hover { filter: brightness(1.2) }
a:focus-visible { outline: 2px solid #FFF; outline-offset: 2px }
.brand { color: #FFF; font-size: 21px }
main, section, .offers { display: grid; gap: 12px; align-content: start }
main { gap: 20px }
img { width: 100%; height: auto; max-height: 45vh; object-fit: cover; border-radius: 18px }
h1 { font-size: 28px; line-height: 34px; font-weight: 600 }
h2 { font-size: 18px; line-height: 24px; font-weight: 600 }
.quiet { color: #86A7D2; white-space: pre-line }
.accent { color: #00BBFF }
.star { color: #F5A623 }
ul { display: flex; flex-wrap: wrap; gap: 8px; padding: 0; list-style: none }
li { padding: 4px 10px; border-radius: 14px; background: #00BBFF29; color: #00BBFF; font-size: 13px }
.offers { padding: 16px; border: 1.5px solid transparent; border-radius: 18px; background: linear-gradient(#001435, #001435) padding-box, linear-gradient(135deg, #006EFF, #006EFF00, #006EFF, #006EFF00) border-box }
.offer { display: flex; align-items: center; justify-content: space-between; gap: 12px }
b { font-weight: 600 }
.price { flex: none; color: #00BBFF; font-size: 17px }
small { display: block; color: #86A7D2; font-size: 13px; line-height: 18px }
.button { min-height: 54px; padding: 4px 16px; border-radius: 16px; background: #0B1F57; font-size: 17px }
.primary { background: linear-gradient(135deg, #0022FF, #0072E5); color: #FFF }
.gone { max-width: 420px; margin: 20vh auto; text-align: center }
@media (min-width: 760px) {
  header { min-height: 96px }
  .profile { grid-template: auto 1fr / 1fr 340px; gap: 24px 32px }
  .offers { grid-area: 1 / 2 / 3; align-self: start; gap: 16px; padding: 20px }
}`;

/** How each of the server's own pages begins. */
export const HEAD = `<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<meta name="theme-color" content="#030A17">
<link rel="icon" href="/app/favicon.ico">
<title>{{title}} · Railside</title>`;

export const BRAND = `<a class="brand" href="/app/"><svg width="28" height="28" viewBox="0 0 64 64" aria-hidden="true"><path d="${HORSE_PATH}" fill="#00BBFF" fill-rule="evenodd"/></svg>Railside</a>`;

/** A Mustache template, so that every value is escaped. Without `coach`, it says the page is gone. */
export const PAGE = `${HEAD}
{{#coach}}
<link rel="canonical" href="{{url}}">
<meta name="description" content="{{description}}">
<meta property="og:type" content="profile">
<meta property="og:site_name" content="Railside">
<meta property="og:title" content="{{title}}">
<meta property="og:description" content="{{description}}">
<meta property="og:url" content="{{url}}">
<meta property="og:image" content="{{pictureUrl}}">
<meta property="og:image:width" content="${PICTURE.width}">
<meta property="og:image:height" content="${PICTURE.height}">
<meta property="og:image:alt" content="{{name}}">
<meta name="twitter:card" content="summary_large_image">
{{/coach}}
<style>${STYLE}</style>
</head>
<body>
<header>
  ${BRAND}
  <a href="?lang={{other.language}}" lang="{{other.language}}">{{other.name}}</a>
</header>
{{#coach}}
<main class="profile">
  <section>
    <img src="{{picturePath}}" width="${PICTURE.width}" height="${PICTURE.height}" alt="">
    <h1><bdi>{{name}}</bdi></h1>
    <p><b class="accent">{{checked}}</b>{{#rating}} <span class="star" aria-hidden="true">★</span> <span class="quiet">{{rating}}</span>{{/rating}}</p>
    <ul>{{#disciplines}}<li>{{.}}</li>{{/disciplines}}</ul>
  </section>
  <div class="offers">
    {{#offers}}<p class="offer"><span><b>{{offer}}</b><small>{{detail}}</small></span><b class="price">{{price}}</b></p>{{/offers}}
    <a class="button primary" href="/app/sign-up?next=providers/{{id}}&amp;lang={{language}}">{{signUp}}</a>
    <a class="button" href="/app/sign-in?next=providers/{{id}}&amp;lang={{language}}">{{signIn}}</a>
    <small>{{how}}</small>
    <a href="railside://providers/{{id}}">{{inApp}}</a>
  </div>
  <section>
    <h2>{{about}}</h2>
    <p class="quiet" dir="auto">{{background}}</p>
  </section>
</main>
{{/coach}}
{{^coach}}
<main class="gone">
  <h1>{{title}}</h1>
  <p class="quiet">{{hint}}</p>
  <a class="button primary" href="/app/find">{{find}}</a>
</main>
{{/coach}}
</body>
</html>`;
