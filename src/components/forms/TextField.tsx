import {countCharacters} from '@turnout/contract';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../buttons/IconButton';
import {EyeIcon, EyeSlashIcon} from '../icons/icons';
import {Text} from '../Text';
import {Field, type FieldProps} from './Field';
import {Input, type InputProps} from './Input';

export interface TextFieldProps
  extends FieldProps, Omit<InputProps, 'invalid'> {
  value: string;
  /** Shows a counter. Longer text is never cut, only marked. */
  limit?: number;
}

export function TextField({
  label,
  error,
  hint,
  className,
  limit,
  trailing,
  secureTextEntry = false,
  ...props
}: TextFieldProps): ReactElement {
  const {t} = useTranslation();
  const [isRevealed, setRevealed] = useState(false);

  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={Boolean(error)}
        secureTextEntry={secureTextEntry && !isRevealed}
        {...(secureTextEntry && {autoCapitalize: 'none', autoCorrect: false})}
        {...props}
        trailing={
          <>
            {trailing ? (
              <View className="flex-row items-center gap-2 pr-3.5">
                {trailing}
              </View>
            ) : null}
            {limit !== undefined && (
              <Counter text={props.value} limit={limit} />
            )}
            {secureTextEntry && (
              <IconButton
                variant="plain"
                className="mr-1"
                icon={isRevealed ? EyeIcon : EyeSlashIcon}
                label={t(
                  isRevealed ? 'common.hidePassword' : 'common.showPassword',
                )}
                onPress={() => setRevealed(!isRevealed)}
              />
            )}
          </>
        }
      />
    </Field>
  );
}

function Counter({text, limit}: {text: string; limit: number}): ReactElement {
  const {t} = useTranslation();
  const used = countCharacters(text);

  return (
    <Text
      variant="caption"
      tone={used > limit ? 'danger' : 'quiet'}
      className="self-end py-3.5 pr-3.5">
      {t('common.characterCount', {used, limit})}
    </Text>
  );
}
