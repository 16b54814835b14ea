import {html, type SafeHtml} from '@remix-run/html-template';
import {
  overProblem,
  phaseOf,
  type LinkPreview,
  type VenueType,
} from '@turnout/contract';
import {venueGrounds} from '../../../src/theme/artColors';
import type {Context} from '../context';
import type {Settings} from '../settings';
import {
  placeFact,
  spotsFact,
  statusOf,
  timeFact,
  type InviteFact,
  type InviteStatus,
} from './inviteFacts';
import {brandLink, type Page} from './layout';
import {openGraphTags} from './openGraphTags';
import {assetPath, sceneName} from './paths';

function hero(type: VenueType): SafeHtml {
  const {from, to} = venueGrounds[type];
  const scene = assetPath(`venues/${sceneName(type)}.svg`);
  return html`<header class="hero" style="--from:${from};--to:${to}">
    <img class="scene" src="${scene}" alt="" />
    ${brandLink}
  </header>`;
}

function statusNote({tone, title, detail}: InviteStatus): SafeHtml {
  return html`<p class="status ${tone}">
    <strong>${title}</strong> <small>${detail}</small>
  </p>`;
}

function factRow({icon, title, detail}: InviteFact): SafeHtml {
  return html`<li>
    <svg aria-hidden="true">
      <use href="${assetPath('icons.svg')}#${icon}" />
    </svg>
    <p><strong>${title}</strong> <small>${detail}</small></p>
  </li>`;
}

function storeLinks({
  APP_STORE_URL,
  PLAY_STORE_URL,
}: Settings): SafeHtml | null {
  const links = [
    APP_STORE_URL && html`<a href="${APP_STORE_URL}">App Store</a>`,
    PLAY_STORE_URL && html`<a href="${PLAY_STORE_URL}">Google Play</a>`,
  ];
  return links.some(Boolean)
    ? html`<small class="stores">Get the app: ${links}</small>`
    : null;
}

function waysToJoin(code: string, settings: Settings): SafeHtml {
  return html`
    <a class="button lime" href="turnout://invite/${code}">Join in the app</a>
    <a class="button outline" href="/invite/${code}">Continue in the browser</a>
    ${storeLinks(settings)}
    <small
      >Just installed? Enter <b class="code">${code}</b> in Activities</small
    >
  `;
}

const findAnother = html`<a class="button" href="/">Find sport nearby</a>`;

export function invitePage(
  context: Context,
  link: LinkPreview,
  locale?: string,
): Page {
  const {settings, now} = context;
  const {code, from, event, venue} = link;
  const isOver = overProblem(event, now) !== null;
  const status = statusOf(event, phaseOf(event, now));
  const facts = [
    timeFact(link, locale),
    placeFact(link),
    ...(isOver ? [] : [spotsFact(link)]),
  ];
  const sender = from.displayName || 'Someone';
  const avatar = `avatars/${String(from.avatarId).padStart(2, '0')}.svg`;
  const preview = openGraphTags(context, link, {
    title: `${sender} invited you to ${event.title}`,
    description: [status, ...facts]
      .flatMap(line => line?.title ?? [])
      .join(' · '),
  });

  return {
    title: event.title,
    head: html`${preview}<link
        rel="stylesheet"
        href="${assetPath('invite.css')}" />`,
    body: html`${hero(venue.type)}
      <main class="invitation">
        <img class="avatar" src="${assetPath(avatar)}" alt="" />
        <p class="sender"><bdi>${sender}</bdi> invited you to</p>
        <h1 dir="auto">${event.title}</h1>
        ${status && statusNote(status)}
        <ul class="facts">
          ${facts.map(factRow)}
        </ul>
        <div class="actions">
          ${isOver ? findAnother : waysToJoin(code, settings)}
        </div>
      </main>`,
  };
}
