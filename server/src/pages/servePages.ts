import fastifyStatic from '@fastify/static';
import type {FastifyError, FastifyInstance} from 'fastify';
import {confirmAddress} from '../accounts/confirmation';
import {openContext, type Resources} from '../context';
import {prepareRefusal} from '../http/errors';
import {visitorOf} from '../http/serveApi';
import {previewLink} from '../invitations/followLink';
import {findSubscriber, unsubscribe} from '../mail/subscription';
import {serveAppLinks} from './appLinks';
import {errorPage} from './errorPage';
import {invitePage} from './invitePage';
import {mailPages} from './mailPages';
import {assetPath, confirmPath, unsubscribePath} from './paths';
import {sendPage} from './sendPage';

/** Wildcards, so that a link which was mangled on its way still gets a page. */
interface WithSecret {
  Params: {'*': string};
}

/** The pages are in English, with dates as the reader's kind of it writes them. */
function englishLocaleIn(acceptLanguage = ''): string | undefined {
  return /\ben-[a-z]{2}\b/i.exec(acceptLanguage)?.[0];
}

function addPages(pages: FastifyInstance, resources: Resources): void {
  pages.get<WithSecret>('/i/*', async (request, reply) => {
    const visitor = visitorOf(resources, request);
    const params = {code: request.params['*']};
    const link = await previewLink(visitor, {params});
    const locale = englishLocaleIn(request.headers['accept-language']);
    return sendPage(reply, invitePage(visitor, link, locale));
  });

  pages.get<WithSecret>(confirmPath('*'), async ({params}, reply) =>
    (await confirmAddress(openContext(resources), params['*']))
      ? sendPage(reply, mailPages.confirmed)
      : sendPage(reply.code(404), mailPages.confirmationExpired),
  );

  pages.route<WithSecret>({
    method: ['GET', 'POST'],
    url: unsubscribePath('*'),
    handler: async ({method, params}, reply) => {
      const subscriber = await findSubscriber(resources.db, params['*']);
      if (!subscriber) {
        return sendPage(reply.code(404), mailPages.noSubscriber);
      }
      // Mail scanners open every link, so opening one only asks.
      if (method === 'POST') {
        await unsubscribe(resources.db, subscriber);
      } else if (subscriber.eventMail) {
        return sendPage(reply, mailPages.askToUnsubscribe);
      }
      return sendPage(reply, mailPages.unsubscribed);
    },
  });
}

/** All that a link from a chat or a mail leads to, with no account or script. */
export async function servePages(
  app: FastifyInstance,
  resources: Resources,
  assetFolders: string[],
): Promise<void> {
  serveAppLinks(app, resources.settings);
  await app.register(fastifyStatic, {
    root: assetFolders,
    prefix: assetPath(''),
    wildcard: false,
    decorateReply: false,
    maxAge: '1h',
    // Mail programs and chat apps show these pictures on their own sites.
    setHeaders: reply =>
      reply.header('cross-origin-resource-policy', 'cross-origin'),
  });
  await app.register(async pages => {
    // One-click unsubscribing posts a form, in either encoding. It is not read.
    pages.addContentTypeParser('*', {parseAs: 'buffer'}, async () => null);
    pages.setErrorHandler<FastifyError>((thrown, request, reply) =>
      sendPage(reply, errorPage(prepareRefusal(thrown, request, reply))),
    );
    addPages(pages, resources);
  });
}
