import {html, type SafeHtml} from '@remix-run/html-template';
import type {LinkPreview} from '@turnout/contract';
import type {Context} from '../context';
import {linkWith} from '../invitations/ownLink';
import {assetPath, sceneName} from './paths';

export const previewSize = {width: 1200, height: 630};

/** What a chat app shows for an invite link. They cannot draw SVG. */
export function openGraphTags(
  context: Context,
  {code, venue}: LinkPreview,
  words: {title: string; description: string},
): SafeHtml {
  const image = assetPath(`previews/${sceneName(venue.type)}.png`);
  const properties = {
    ...words,
    type: 'website',
    site_name: 'Turnout',
    url: linkWith(context, code).url,
    image: context.settings.PUBLIC_URL + image,
    'image:width': previewSize.width,
    'image:height': previewSize.height,
    'image:alt': 'You’re invited',
  };
  const tags = Object.entries(properties).map(
    ([name, value]) => html`<meta property="og:${name}" content="${value}" />`,
  );
  return html`${tags}
    <meta name="description" content="${words.description}" />
    <meta name="twitter:card" content="summary_large_image" />`;
}
