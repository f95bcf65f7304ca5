import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';

import { markup, type Markup } from '@/core/markup';
import { PACKAGE_ROOT, type Config } from '../config';
import { publicUrl } from '../http/addresses';
import { toErrorResponse } from '../http/errors';
import { STYLESHEET } from './stylesheet';

const POLICY = `default-src 'none'; img-src 'self'; style-src 'self'; font-src 'self'; base-uri 'none'; frame-ancestors 'none'`;
const FONTS = ['Inter-Regular.woff2', 'Inter-SemiBold.woff2'];

export interface Page {
  title: string;
  body: Markup;
  wide?: boolean;
  /** Where else its forms may lead, since a browser holds a form's redirects to the policy too. */
  leadsTo?: (string | undefined)[];
}

export const notice = (tone: 'warning' | 'error' | 'success', text: string): Markup =>
  markup`<p class="notice ${tone}" role="${tone === 'error' ? 'alert' : 'note'}">${text}</p>`;

export const messagePage = (title: string, hint: string): Page => ({
  title,
  body: markup`<div class="card"><h1>${title}</h1><p class="hint">${hint}</p></div>`,
});

/** An origin, or a scheme for an address that opens an app. */
function policySource(address: string): string {
  const { origin, protocol } = new URL(address);
  return origin === 'null' ? protocol : origin;
}

export function sendPage(
  config: Config,
  reply: FastifyReply,
  { title, body, wide, leadsTo = [] }: Page,
): FastifyReply {
  const targets = leadsTo.flatMap((address) => (address === undefined ? [] : policySource(address)));
  const page = markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<link rel="stylesheet" href="${publicUrl(config, reply.request)}/assets/page.css">
</head>
<body><main class="${wide ? 'wide' : 'narrow'}">
${config.sandbox && notice('warning', 'This is a test page. No money moves.')}
${body}
</main></body>
</html>`;
  return reply
    .header('content-security-policy', `${POLICY}; form-action ${["'self'", ...targets].join(' ')}`)
    .type('text/html; charset=utf-8')
    .send(page.source);
}

/** Makes the routes of `scope` answer an error with a page, since people and not programs call them. */
export function sendErrorsAsPages(scope: FastifyInstance, config: Config, hint: string): void {
  scope.setErrorHandler<FastifyError>((error, request, reply) => {
    const { status, message } = toErrorResponse(error, request);
    return sendPage(config, reply.code(status), messagePage(message, hint));
  });
}

export function assetRoutes(app: FastifyInstance): void {
  const serve = (name: string, type: string, content: string | Buffer) =>
    app.get(`/assets/${name}`, (_request, reply) =>
      reply.header('cache-control', 'public, max-age=3600').type(type).send(content),
    );
  serve('page.css', 'text/css; charset=utf-8', STYLESHEET);
  for (const name of FONTS) serve(name, 'font/woff2', readFileSync(join(PACKAGE_ROOT, 'assets', name)));
}
