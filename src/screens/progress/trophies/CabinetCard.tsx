import {useNavigation} from '@react-navigation/native';
import {
  bestTier,
  trophyKinds,
  trophyTiers,
  type Trophy,
} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TrophyCup} from '../../../components/artwork/TrophyCup';
import {Card} from '../../../components/content/Card';
import {Icon} from '../../../components/icons/Icon';
import {ChevronRightIcon} from '../../../components/icons/icons';
import {Text} from '../../../components/Text';

/** Leads to the cabinet, showing the best cup of each kind. */
export function CabinetCard({trophies}: {trophies: Trophy[]}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const slots = trophyKinds.length * trophyTiers.length;

  return (
    <Card
      onPress={() => navigate('Trophies')}
      className="flex-row items-center gap-1.5">
      <View className="flex-1">
        <Text variant="label">{t('progress.trophies.title')}</Text>
        <Text variant="caption" tone="quiet">
          {t('progress.trophies.earned', {earned: trophies.length, slots})}
        </Text>
      </View>
      {trophyKinds.map(kind => {
        const best = bestTier(trophies, kind);
        return (
          <TrophyCup
            key={kind}
            kind={kind}
            tier={best ?? 'bronze'}
            locked={!best}
            size={40}
          />
        );
      })}
      <Icon icon={ChevronRightIcon} size={16} />
    </Card>
  );
}
