import type {ReactElement} from 'react';
import {View} from 'react-native';
import {type Fill, fills} from '../../theme/fills';
import {type Glyph, Icon} from '../icons/Icon';
import {Text} from '../Text';

interface TagProps {
  label: string;
  fill?: Fill;
  icon?: Glyph;
  className?: string;
}

export function Tag({
  label,
  fill = 'hairline',
  icon,
  className = '',
}: TagProps): ReactElement {
  const look = fills[fill];

  return (
    <View
      className={`min-h-[26px] max-w-full flex-row items-center gap-1 rounded-full px-2.5 ${look.className} ${className}`}>
      {icon && <Icon icon={icon} size={14} color={look.content} />}
      <Text
        variant="tag"
        tone={look.content}
        numberOfLines={1}
        className="shrink">
        {label}
      </Text>
    </View>
  );
}
