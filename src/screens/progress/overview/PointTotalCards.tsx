import {pointKinds, pointsOf, type PointTotals} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/content/Card';
import {IconTile} from '../../../components/icons/IconTile';
import {pointKindLooks} from '../../../components/icons/looks';
import {Text} from '../../../components/Text';
import {formatNumber} from '../../../utils/format';

export function PointTotalCards({totals}: {totals: PointTotals}): ReactElement {
  const {t} = useTranslation();

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {pointKinds.map(kind => {
        const count = pointsOf(totals, kind);
        const name = t(`shared.pointKind.${kind}`);
        return (
          <Card
            key={kind}
            accessible
            role="group"
            aria-label={t('progress.pointsOfKind', {count, kind: name})}
            padding="none"
            className="min-w-[28%] grow p-3 roomy:p-4">
            <IconTile {...pointKindLooks[kind]} size={34} />
            <Text variant="heading" className="mt-2">
              {formatNumber(count)}
            </Text>
            <Text variant="caption" tone="quiet">
              {name}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}
