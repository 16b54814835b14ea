import {categories, userCategories} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/forms/Chip';
import {categoryLooks} from '../../../components/icons/looks';
import type {FormPartProps} from './useEventForm';

export function CategoryField({
  state: {values, change},
  disabled,
}: FormPartProps): ReactElement {
  const {t} = useTranslation();
  const choices = values.hostClubId === null ? userCategories : categories;

  return (
    <View
      role="radiogroup"
      aria-label={t('hosting.form.category')}
      className="flex-row flex-wrap gap-x-2">
      {choices.map(category => (
        <Chip
          key={category}
          role="radio"
          icon={categoryLooks[category].icon}
          label={t(`shared.category.${category}`)}
          selected={category === values.category}
          disabled={disabled}
          onPress={() => change({category})}
        />
      ))}
    </View>
  );
}
