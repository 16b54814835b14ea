import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../buttons/IconButton';
import {Icon} from '../icons/Icon';
import {CloseIcon, SearchIcon} from '../icons/icons';
import {Input, type InputProps} from './Input';

interface SearchFieldProps extends Omit<InputProps, 'className'> {
  /** Both the placeholder and the name that is read out. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({label, ...props}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();

  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={
        <View className="pl-3.5">
          <Icon icon={SearchIcon} />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            icon={CloseIcon}
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
