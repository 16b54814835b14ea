import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Action} from '../buttons/Action';
import {Tappable} from '../buttons/Tappable';
import {type Glyph, Icon} from '../icons/Icon';
import {MinusIcon, PlusIcon} from '../icons/icons';
import {Text} from '../Text';

interface StepperProps {
  /** What is counted, as in "Increase spots". */
  label: string;
  value: number;
  min: number;
  max: number;
  /** Shown in place of the bare number, such as a box to type it in. */
  children?: ReactNode;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  children,
  onChange,
}: StepperProps): ReactElement {
  const {t} = useTranslation();

  return (
    <View
      role="group"
      aria-label={label}
      className="-mx-2 flex-row items-center">
      <StepButton
        icon={MinusIcon}
        label={t('common.decrease', {label})}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - 1))}
      />
      {children ?? (
        <Text
          variant="subheading"
          aria-live="polite"
          className="min-w-6 text-center">
          {value}
        </Text>
      )}
      <StepButton
        icon={PlusIcon}
        label={t('common.increase', {label})}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + 1))}
      />
    </View>
  );
}

function StepButton({
  icon,
  label,
  ...props
}: Action & {icon: Glyph}): ReactElement {
  return (
    <Tappable
      aria-label={label}
      className="h-touch w-touch items-center justify-center rounded-full"
      {...props}>
      <View className="h-7 w-7 items-center justify-center rounded-full border-2 border-ink">
        <Icon icon={icon} size={22} />
      </View>
    </Tappable>
  );
}
