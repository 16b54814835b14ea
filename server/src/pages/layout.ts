import {html, type SafeHtml} from '@remix-run/html-template';
import {palette, type Colors} from '../../../src/theme/palette';
import {assetPath} from './paths';

export interface Page {
  title: string;
  /** More tags for the document's head. */
  head?: SafeHtml;
  body: SafeHtml;
}

function variablesOf(colors: Colors): string {
  const lines = Object.entries(colors).map(([role, hex]) => `--${role}:${hex}`);
  return `:root{${lines.join(';')}}`;
}

const themes = `${variablesOf(palette.light)}@media (prefers-color-scheme:dark){${variablesOf(palette.dark)}}`;

export const displayTags = html`<meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <meta name="color-scheme" content="light dark" />`;

export const brandLink = html`<a class="brand" href="/">
  <img src="${assetPath('logo.svg')}" alt="" width="32" height="32" />
  Turnout
</a>`;

export function renderPage({title, head, body}: Page): string {
  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          ${displayTags}
          <meta name="robots" content="noindex, nofollow" />
          <title>${title} · Turnout</title>
          ${head}
          <link rel="icon" href="${assetPath('logo.svg')}" />
          <link rel="stylesheet" href="${assetPath('page.css')}" />
          <style>
            ${themes}
          </style>
        </head>
        <body>
          <div class="frame">${body}</div>
        </body>
      </html>`,
  );
}
