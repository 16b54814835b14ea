import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

interface FieldBoxProps {
  focused?: boolean;
  invalid?: boolean;
  children: ReactNode;
}

export function FieldBox({
  focused = false,
  invalid = false,
  children,
}: FieldBoxProps): ReactElement {
  return (
    <View
      className={`min-h-12 flex-row items-center rounded-field border bg-card ${invalid ? 'border-danger' : 'border-field-edge'}`}>
      {children}
      {focused && (
        <View
          className={`pointer-events-none absolute -inset-px rounded-field border-2 ${invalid ? 'border-danger' : 'border-link'}`}
        />
      )}
    </View>
  );
}
