import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';
import {TextLink} from '../../components/buttons/TextLink';
import {showToast} from '../../components/feedback/showToast';
import {useAppConfig} from '../../hooks/useAppConfig';

/** The operator's terms and privacy pages, where there are any. */
export function LegalLinks(): ReactElement {
  const {t} = useTranslation();
  const config = useAppConfig().data;
  const pages = [
    {label: t('account.terms'), url: config?.termsUrl},
    {label: t('account.privacy'), url: config?.privacyUrl},
  ];
  // A phone refuses when it has no browser, or its browser is locked.
  const openPage = (url: string): void =>
    void Linking.openURL(url).catch(() =>
      showToast({tone: 'error', title: t('common.errorTitle'), detail: url}),
    );

  return (
    <View className="flex-row flex-wrap justify-center gap-x-6">
      {pages.map(({label, url}) =>
        url ? (
          <TextLink
            key={label}
            role="link"
            label={label}
            onPress={() => openPage(url)}
          />
        ) : null,
      )}
    </View>
  );
}
