import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Illustration, type IllustrationName} from '../artwork/Illustration';
import {Button, type ButtonProps} from '../buttons/Button';
import {Text} from '../Text';

/** On a shorter screen the picture shrinks, so that the words stay in view. */
const TALL_SCREEN = 700;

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
  const scale = useWindowDimensions().height < TALL_SCREEN ? 0.62 : 1;

  return (
    <View
      className={`items-center justify-center gap-1.5 px-gutter ${compact ? 'py-3' : 'grow py-8'}`}>
      <Illustration name={illustration} width={(compact ? 130 : 210) * scale} />
      <Text
        variant="subheading"
        className="mt-1.5 max-w-72 text-center web:text-balance">
        {title}
      </Text>
      {message ? (
        <Text tone="quiet" className="max-w-72 text-center web:text-balance">
          {message}
        </Text>
      ) : null}
      {action && (
        <View className={compact ? 'mt-1 min-w-28' : 'mt-3.5 min-w-40'}>
          <Button size={compact ? 'small' : 'regular'} {...action} />
        </View>
      )}
    </View>
  );
}
