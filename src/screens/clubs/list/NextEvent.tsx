import type {ListedEvent} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Tappable} from '../../../components/buttons/Tappable';
import {IconTile} from '../../../components/icons/IconTile';
import {categoryLooks} from '../../../components/icons/looks';
import {Text} from '../../../components/Text';
import {useNow} from '../../../hooks/useNow';
import {useOpenEvent} from '../../event/useOpenEvent';
import {briefStart} from './listing';

export function NextEvent({event}: {event: ListedEvent}): ReactElement {
  const {t} = useTranslation();
  const openEvent = useOpenEvent();
  const start = briefStart(event, useNow());
  const {icon, fill} = categoryLooks[event.category];

  return (
    <Tappable
      aria-label={t('clubs.nextEvent', {title: event.title, start})}
      className="min-h-touch flex-row items-center gap-2 rounded-field bg-page py-1.5 pl-2 pr-3"
      onPress={() => openEvent(event)}>
      <IconTile icon={icon} fill={fill} size={30} />
      <Text variant="caption" numberOfLines={2} className="flex-1">
        {event.title}
      </Text>
      <Text variant="caption" tone="quiet" className="max-w-[45%] text-right">
        {start}
      </Text>
    </Tappable>
  );
}
