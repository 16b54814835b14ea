import type {FastifyReply} from 'fastify';
import {renderPage, type Page} from './layout';

/** The address of every page is a secret, so none is cached or passed on. */
export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .headers({'cache-control': 'no-store', 'referrer-policy': 'no-referrer'})
    .send(renderPage(page));
}
