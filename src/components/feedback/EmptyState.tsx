import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Illustration, type IllustrationName} from '../artwork/Illustration';
import {Button, type ButtonProps} from '../buttons/Button';
import {Text} from '../Text';

export interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Smaller, for a sheet or a section of a page. */
  compact?: boolean;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  compact = false,
}: EmptyStateProps): ReactElement {
  return (
    <View
      className={`items-center justify-center gap-1.5 px-gutter ${compact ? 'py-3' : 'grow py-8'}`}>
      <Illustration name={illustration} width={compact ? 130 : 210} />
      <Text variant="subheading" className="mt-1.5 max-w-72 text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="quiet" className="max-w-72 text-center">
          {message}
        </Text>
      ) : null}
      {action && (
        <Button
          size={compact ? 'small' : 'regular'}
          className={compact ? 'mt-1' : 'mt-3.5 min-w-40'}
          {...action}
        />
      )}
    </View>
  );
}
