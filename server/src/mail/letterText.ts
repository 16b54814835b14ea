import type {Fact, Letter} from './Letter';

function factLine({label, value, note}: Fact): string {
  return note ? `${label}: ${value} (${note})` : `${label}: ${value}`;
}

export function letterText(letter: Letter): string {
  const {heading, lead, facts, code, action, footnote, unsubscribeUrl} = letter;
  const paragraphs = [
    heading,
    lead,
    facts?.map(factLine).join('\n'),
    code,
    action && `${action.label}:\n${action.url}`,
    footnote,
    unsubscribeUrl && `Unsubscribe:\n${unsubscribeUrl}`,
  ];
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
}
