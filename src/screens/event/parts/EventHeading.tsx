import {overProblem} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Tag} from '../../../components/content/Tag';
import {LockIcon} from '../../../components/icons/icons';
import {categoryLooks} from '../../../components/icons/looks';
import {Text} from '../../../components/Text';
import {useNow} from '../../../hooks/useNow';
import {markOf, type Involvement} from '../marks';
import {pointsOnOffer} from '../points';
import {MarkTag} from './MarkTag';

export function EventHeading(involvement: Involvement): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const {event, registration} = involvement;
  const {icon, fill} = categoryLooks[event.category];
  const mark = markOf(involvement, now);
  const canEarn =
    !overProblem(event, now) && registration?.state !== 'completed';

  return (
    <View className="gap-3">
      <View className="flex-row items-start gap-2">
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          <Tag
            label={t(`shared.category.${event.category}`)}
            icon={icon}
            fill={fill}
          />
          {mark && <MarkTag mark={mark} />}
          {event.inviteOnly && (
            <Tag label={t('event.inviteOnly')} icon={LockIcon} />
          )}
        </View>
        {canEarn && (
          <Text variant="label" className="pt-[3px]">
            {t('event.pointsOnOffer', {
              count: pointsOnOffer(event, registration?.checkInAt ?? now),
            })}
          </Text>
        )}
      </View>
      <Text role="heading" variant="title">
        {event.title}
      </Text>
    </View>
  );
}
