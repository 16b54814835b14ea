import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '../Text';
import {ErrorLine} from './ErrorLine';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown on the error's line while there is no error. */
  hint?: string;
  className?: string;
}

/** A label above a control, and a line kept free below it so that an error moves nothing. */
export function Field({
  label,
  error,
  hint,
  className = '',
  children,
}: FieldProps & {children: ReactNode}): ReactElement {
  return (
    <View className={className}>
      <Text variant="label" className="mb-1.5">
        {label}
      </Text>
      {children}
      <View className="min-h-[22px] py-0.5">
        {error ? (
          <ErrorLine message={error} />
        ) : (
          <Text variant="caption" tone="quiet">
            {hint}
          </Text>
        )}
      </View>
    </View>
  );
}
