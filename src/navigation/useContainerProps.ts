import {
  DefaultTheme,
  type DocumentTitleOptions,
  type Theme,
} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useColors, useThemeName} from '../theme/useColors';

interface ContainerProps {
  theme: Theme;
  documentTitle: DocumentTitleOptions;
}

export function useContainerProps(): ContainerProps {
  const {t} = useTranslation();
  const {page} = useColors();
  const dark = useThemeName() === 'dark';

  return useMemo(
    () => ({
      theme: {
        ...DefaultTheme,
        dark,
        colors: {...DefaultTheme.colors, background: page},
      },
      documentTitle: {formatter: () => t('common.appName')},
    }),
    [dark, page, t],
  );
}
