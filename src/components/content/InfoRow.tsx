import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Tappable, type TappableProps} from '../buttons/Tappable';
import {type Glyph, Icon} from '../icons/Icon';
import {ChevronRightIcon} from '../icons/icons';
import {IconTile} from '../icons/IconTile';
import {Text} from '../Text';

interface InfoRowProps extends Pick<
  TappableProps,
  'onPress' | 'disabled' | 'role' | 'aria-checked' | 'aria-label'
> {
  title: string;
  subtitle?: string;
  /** Cuts it short, where a tap shows it whole. */
  subtitleLines?: number;
  /** Drawn in a round tile. */
  icon?: Glyph;
  /** An avatar, a crest or a tile, in place of `icon`. */
  leading?: ReactNode;
  /** A row with `onPress` ends in a chevron unless this is given. */
  trailing?: ReactNode;
  destructive?: boolean;
  className?: string;
}

export function InfoRow({
  title,
  subtitle,
  subtitleLines,
  icon,
  leading,
  trailing,
  destructive = false,
  className = '',
  ...control
}: InfoRowProps): ReactElement {
  const layout = `min-h-touch flex-row items-center gap-3 rounded-field py-1.5 ${className}`;
  const content = (
    <>
      {icon && (
        <IconTile
          round
          icon={icon}
          fill={destructive ? 'dangerSoft' : 'page'}
          size={42}
        />
      )}
      {leading}
      <View className="flex-1">
        <Text
          variant="label"
          tone={destructive ? 'danger' : 'ink'}
          numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="quiet" numberOfLines={subtitleLines}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!control.onPress) {
    return <View className={layout}>{content}</View>;
  }
  return (
    <Tappable className={layout} {...control}>
      {content}
      {trailing === undefined && <Icon icon={ChevronRightIcon} size={16} />}
    </Tappable>
  );
}
