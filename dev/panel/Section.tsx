import type {ReactElement, ReactNode} from 'react';
import {Card} from '../../src/components/content/Card';
import {Text} from '../../src/components/Text';

/** For the browser's own inputs. */
export const FIELD =
  'box-border h-11 w-full rounded-field border border-solid border-field-edge bg-card px-3 font-regular text-sm text-ink';

interface SectionProps {
  title: string;
  error?: Error | null;
  children: ReactNode;
}

export function Section({title, error, children}: SectionProps): ReactElement {
  return (
    <Card padding="rows" className="gap-1">
      <Text variant="smallLabel" tone="quiet" className="py-1">
        {title}
      </Text>
      {children}
      {error && (
        <Text role="alert" variant="caption" tone="danger">
          {error.message}
        </Text>
      )}
    </Card>
  );
}
