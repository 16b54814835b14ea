import {categories} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Chip} from '../../../components/forms/Chip';
import {CalendarIcon, CheckCircleIcon} from '../../../components/icons/icons';
import {categoryLooks} from '../../../components/icons/looks';
import {DateSheet} from './DateSheet';
import {datesText} from './datesText';
import type {FilterControls} from './useFilters';

export const FILTER_BAR_HEIGHT = 60;

export function FilterBar({filters}: {filters: FilterControls}): ReactElement {
  const {t} = useTranslation();
  const [isPickingDates, setPickingDates] = useState(false);

  return (
    <View role="group" aria-label={t('map.filters')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-gutter py-2">
        <Chip
          selected
          role="button"
          icon={CalendarIcon}
          label={datesText(filters.dates)}
          onPress={() => setPickingDates(true)}
        />
        <Chip
          selected={filters.hidePast}
          icon={filters.hidePast ? CheckCircleIcon : undefined}
          label={t('map.hidePast')}
          onPress={filters.toggleHidePast}
        />
        {categories.map(category => (
          <Chip
            key={category}
            selected={filters.categories.includes(category)}
            dot={categoryLooks[category].fill}
            label={t(`shared.category.${category}`)}
            onPress={() => filters.toggleCategory(category)}
          />
        ))}
      </ScrollView>
      <DateSheet
        open={isPickingDates}
        dates={filters.dates}
        onChange={filters.setDates}
        onClose={() => setPickingDates(false)}
      />
    </View>
  );
}
