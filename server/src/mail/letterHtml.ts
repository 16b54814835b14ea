import {html, type SafeHtml} from '@remix-run/html-template';
import {palette} from '../../../src/theme/palette';
import {displayTags} from '../pages/layout';
import {assetPath} from '../pages/paths';
import type {Fact, Letter} from './Letter';

const {light, dark} = palette;

// Mail programs want tables and inline styles. Those that read a <style>
// element get the dark theme too.
const darkTheme = html`<style>
  @media (prefers-color-scheme: dark) {
    .page {
      background: ${dark.page} !important;
    }
    .card {
      background: ${dark.card} !important;
    }
    .ink {
      color: ${dark.ink} !important;
    }
    .quiet {
      color: ${dark.quiet} !important;
    }
  }
</style>`;

const typeface = 'Poppins,-apple-system,Segoe UI,Roboto,Arial,sans-serif';
const font = (weight: number, size: number, color: string): string =>
  `font-family:${typeface};font-weight:${weight};font-size:${size}px;line-height:1.45;color:${color};word-break:break-word`;
const panel = `margin:20px 0 0;border-radius:16px;background:${light.page}`;

const styles = {
  page: `margin:0;background:${light.page}`,
  brand: `padding:28px 4px 16px;${font(700, 20, light.ink)}`,
  card: `padding:28px 24px;border-radius:24px;background:${light.card}`,
  heading: `margin:0;${font(700, 24, light.ink)};line-height:1.3`,
  lead: `margin:8px 0 0;${font(400, 16, light.quiet)}`,
  facts: `${panel};padding:4px 16px 16px`,
  label: `margin:12px 0 0;${font(400, 12, light.quiet)}`,
  value: `margin:0;white-space:pre-line;${font(600, 16, light.ink)}`,
  code: `${panel};padding:16px;text-align:center;letter-spacing:8px;${font(700, 32, light.ink)}`,
  button: `display:block;margin:24px 0 0;padding:14px 20px;border-radius:26px;background:${light.lime};text-align:center;text-decoration:none;${font(600, 16, light.night)}`,
  footnote: `padding:16px 24px 32px;text-align:center;${font(400, 12, light.quiet)}`,
};

function factRow({label, value, note, isOutdated}: Fact): SafeHtml {
  const caption = note ? `${label} · ${note}` : label;
  const text = isOutdated ? html`<s>${value}</s>` : value;
  return html`<p class="quiet" style="${styles.label}">${caption}</p>
    <p class="ink" style="${styles.value}">${text}</p>`;
}

function message({heading, lead, facts, code, action}: Letter): SafeHtml {
  const rows = facts?.map(factRow);
  return html`<h1 class="ink" style="${styles.heading}">${heading}</h1>
    <p class="quiet" style="${styles.lead}">${lead}</p>
    ${rows && html`<div class="page" style="${styles.facts}">${rows}</div>`}
    ${code && html`<p class="page ink" style="${styles.code}">${code}</p>`}
    ${action && html`<a href="${action.url}" style="${styles.button}">${action.label}</a>`}`;
}

export function letterHtml(letter: Letter, publicUrl: string): string {
  const {subject, footnote, unsubscribeUrl} = letter;
  const logo = publicUrl + assetPath('logo.png');
  const unsubscribe =
    unsubscribeUrl &&
    html`<a href="${unsubscribeUrl}" style="color:inherit">Unsubscribe</a>`;

  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          ${displayTags}
          <title>${subject}</title>
          ${darkTheme}
        </head>
        <body class="page" style="${styles.page};padding:0 12px">
          <table
            role="presentation"
            align="center"
            width="480"
            cellspacing="0"
            style="width:100%;max-width:480px">
            <tr>
              <td class="ink" style="${styles.brand}">
                <img src="${logo}" alt="" width="32" height="32" align="top" />
                Turnout
              </td>
            </tr>
            <tr>
              <td class="card" style="${styles.card}">${message(letter)}</td>
            </tr>
            <tr>
              <td class="quiet" style="${styles.footnote}">
                ${footnote} ${unsubscribe}
              </td>
            </tr>
          </table>
        </body>
      </html>`,
  );
}
