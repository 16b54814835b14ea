import {useNavigation} from '@react-navigation/native';
import type {EventDetail} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gradient} from '../../../components/artwork/Gradient';
import {Tappable} from '../../../components/buttons/Tappable';
import {Icon} from '../../../components/icons/Icon';
import {ChevronRightIcon} from '../../../components/icons/icons';
import {IconTile} from '../../../components/icons/IconTile';
import {pointKindLooks} from '../../../components/icons/looks';
import {Text} from '../../../components/Text';
import {gradients} from '../../../theme/artColors';

/** What the event paid the reader. It leads to their progress. */
export function EarnedPoints({
  event: {myPoints, myRegistration},
}: {
  event: EventDetail;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (myPoints.length === 0) {
    return null;
  }
  return (
    <Tappable
      className="flex-row items-center gap-3 overflow-hidden rounded-card bg-night p-4"
      onPress={() =>
        navigation.navigate('Tabs', {screen: 'Progress'}, {pop: true})
      }>
      <Gradient {...gradients.dusk} />
      <View className="flex-1 gap-3">
        {myPoints.map(({kind, amount}) => (
          <View key={kind} className="flex-row items-center gap-3">
            <IconTile {...pointKindLooks[kind]} />
            <View className="flex-1">
              <Text variant="heading" tone="snow">
                {t('event.earned.points', {
                  count: amount,
                  kind: t(`shared.pointKind.${kind}`),
                })}
              </Text>
              <Text variant="caption" tone="snow">
                {kind === 'influence'
                  ? t('event.earned.hosting')
                  : t('event.earned.minutes', {
                      count: myRegistration?.minutes ?? amount,
                    })}
              </Text>
            </View>
          </View>
        ))}
      </View>
      <Icon icon={ChevronRightIcon} size={16} color="snow" />
    </Tappable>
  );
}
