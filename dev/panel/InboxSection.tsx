import {useQuery} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {Text} from '../../src/components/Text';
import type {Backstage, Mail} from './Backstage';
import {Section} from './Section';

const SHOWN = 20;

function withLinks(text: string): ReactNode[] {
  return text.split(/(https?:\/\/\S+)/).map((part, index) =>
    index % 2 ? (
      <a
        key={index}
        href={part}
        target="_blank"
        rel="noreferrer"
        className="text-link underline">
        {part}
      </a>
    ) : (
      part
    ),
  );
}

function Letter({to, subject, text}: Mail): ReactElement {
  return (
    <details className="py-1.5 font-regular text-xs text-ink">
      <summary className="cursor-pointer font-semibold text-sm">
        {subject}
        <span className="block font-regular text-xs text-quiet">{to}</span>
      </summary>
      <p className="mt-2 whitespace-pre-wrap break-words rounded-field bg-page p-3">
        {withLinks(text)}
      </p>
    </details>
  );
}

export function InboxSection({
  readMail,
}: Pick<Backstage, 'readMail'>): ReactElement {
  const {data: mails = [], error} = useQuery({
    queryKey: ['mail'],
    queryFn: readMail,
    refetchInterval: 2000,
  });

  return (
    <Section title="Inbox" error={error}>
      {mails.length === 0 && (
        <Text variant="caption" tone="quiet" className="pb-2">
          Mail that Turnout sends arrives here.
        </Text>
      )}
      {mails
        .map((mail, index) => <Letter key={index} {...mail} />)
        .slice(-SHOWN)
        .reverse()}
    </Section>
  );
}
