import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../buttons/Button';
import {Notice} from '../feedback/Notice';
import {Text} from '../Text';
import {Sheet, type SheetProps} from './Sheet';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open, so that it can show `loading` and then `error`. */
  onConfirm: () => void;
  destructive?: boolean;
  loading?: boolean;
  disabled?: boolean;
  error?: string;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive = false,
  loading,
  disabled,
  error,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const {t} = useTranslation();

  return (
    <Sheet {...sheet}>
      <Text tone="quiet">{message}</Text>
      {children}
      {error ? <Notice tone="error" message={error} /> : null}
      <View className="gap-2 pt-2">
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          loading={loading}
          disabled={disabled}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="outline"
          onPress={sheet.onClose}
        />
      </View>
    </Sheet>
  );
}
