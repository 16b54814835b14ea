import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Action} from '../buttons/Action';
import {TextLink} from '../buttons/TextLink';
import {Text} from '../Text';

interface SectionHeaderProps {
  title: string;
  /** Quiet text on the right, such as a count. */
  note?: string;
  action?: Action;
  className?: string;
}

export function SectionHeader({
  title,
  note,
  action,
  className = '',
}: SectionHeaderProps): ReactElement {
  return (
    <View
      className={`flex-row flex-wrap items-center justify-between gap-x-3 ${className}`}>
      <Text
        role="heading"
        aria-level={2}
        variant="subheading"
        className="shrink">
        {title}
      </Text>
      {note ? (
        <Text variant="caption" tone="quiet">
          {note}
        </Text>
      ) : null}
      {action && <TextLink {...action} />}
    </View>
  );
}
