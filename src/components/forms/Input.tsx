import {type ReactElement, type ReactNode, type Ref, useState} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {useColors} from '../../theme/useColors';
import {FieldBox} from './FieldBox';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bare box that `TextField` and `SearchField` share. */
export function Input({
  invalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);

  return (
    <FieldBox focused={isFocused} invalid={invalid}>
      {leading}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors.prompt}
        cursorColor={colors.link}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
        // A size without a line height, which would push iOS's text off centre.
        className={`min-w-0 flex-1 self-stretch py-3 pr-3 font-regular text-[14px] text-ink web:outline-none ${leading ? 'pl-2' : 'pl-4'} ${props.multiline ? 'max-h-40 min-h-24' : ''}`}
      />
      {trailing}
    </FieldBox>
  );
}
