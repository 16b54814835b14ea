import {html, type SafeHtml} from '@remix-run/html-template';
import {brandLink, type Page} from './layout';
import {assetPath} from './paths';

export interface Message {
  picture: 'gone' | 'invitations' | 'notifications' | 'offline' | 'search';
  title: string;
  text: string;
  action?: SafeHtml;
}

const openApp = html`<a class="button" href="/">Open Turnout</a>`;

export function messagePage({picture, title, text, action}: Message): Page {
  const illustration = assetPath(`illustrations/${picture}.svg`);
  return {
    title,
    body: html`<header class="glow">${brandLink}</header>
      <main>
        <div class="message">
          <img src="${illustration}" alt="" width="240" height="192" />
          <h1>${title}</h1>
          <p>${text}</p>
        </div>
        <div class="actions">${action ?? openApp}</div>
      </main>`,
  };
}
