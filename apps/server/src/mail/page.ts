import type { Language } from '@railside/domain/core';
import type { FastifyReply } from 'fastify';
import { BRAND, HEAD, PAGE_POLICY, STYLE } from '../providers/page/template.ts';
import { renderHtml } from './letter.ts';

const POLICY = PAGE_POLICY.replace("form-action 'none'", "form-action 'self'");

const framed = (main: string): string => `${HEAD}
<meta name="robots" content="noindex">
<style>${STYLE}
button { width: 100%; border: 0; color: #00BBFF; font: inherit; font-weight: 600; cursor: pointer }
button:hover { filter: brightness(1.2) }
.narrow { max-width: 420px; margin: 8vh auto 0; gap: 16px; text-align: center }
</style>
</head>
<body>
<header>
  ${BRAND}
</header>
${main}
</body>
</html>`;

/** A page with no script. `main` is its Mustache template. */
export function sendPage<View extends { language: Language; title: string }>(
  reply: FastifyReply,
  main: string,
  view: View,
): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .headers({ 'content-security-policy': POLICY, 'content-language': view.language })
    .send(renderHtml(framed(main), view));
}
