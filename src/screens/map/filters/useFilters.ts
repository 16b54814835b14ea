import type {Category} from '@turnout/contract';
import {useMemo, useState} from 'react';
import {useMapPreferences} from '../../../store/mapPreferences';
import type {Dates, Filters} from './filters';

export interface FilterControls extends Filters {
  setDates(dates: Dates): void;
  toggleCategory(category: Category): void;
  toggleHidePast(): void;
}

/** Only "Hide past" is remembered; the rest start afresh with the app. */
export function useFilters(): FilterControls {
  const hidePast = useMapPreferences(preferences => preferences.hidePast);
  const [dates, setDates] = useState<Dates>('week');
  const [categories, setCategories] = useState<Category[]>([]);

  return useMemo(
    () => ({
      dates,
      categories,
      hidePast,
      setDates,
      toggleCategory: category =>
        setCategories(
          categories.includes(category)
            ? categories.filter(other => other !== category)
            : [...categories, category],
        ),
      toggleHidePast: () => useMapPreferences.setState({hidePast: !hidePast}),
    }),
    [dates, categories, hidePast],
  );
}
