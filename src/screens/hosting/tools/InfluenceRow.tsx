import {influenceQuorum, type EventDetail} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {InfoRow} from '../../../components/content/InfoRow';
import {ProgressBar} from '../../../components/feedback/ProgressBar';
import {IconTile} from '../../../components/icons/IconTile';
import {pointKindLooks} from '../../../components/icons/looks';

interface InfluenceRowProps {
  event: EventDetail;
  checkedInCount: number;
  othersCompleted: number;
}

function stageOf(
  {event, othersCompleted}: InfluenceRowProps,
  othersIn: number,
): 'earned' | 'due' | 'missed' | 'open' {
  if (othersCompleted >= influenceQuorum) {
    return 'earned';
  }
  if (event.status === 'finished') {
    return 'missed';
  }
  return othersIn >= influenceQuorum ? 'due' : 'open';
}

/** How near the host is to the event's Influence points. */
export function InfluenceRow(props: InfluenceRowProps): ReactElement {
  const {t} = useTranslation();
  const {event, checkedInCount} = props;
  const othersIn = checkedInCount - (event.myRegistration?.checkInAt ? 1 : 0);
  const stage = stageOf(props, othersIn);
  const facts = {points: event.durationMin, othersIn, needed: influenceQuorum};
  const {icon, fill} = pointKindLooks.influence;

  return (
    <InfoRow
      leading={<IconTile round icon={icon} fill={fill} size={42} />}
      title={t(`hosting.influence.${stage}`, facts)}
      subtitle={t(`hosting.influence.${stage}Hint`, facts)}
      trailing={
        <ProgressBar
          fill={fill}
          value={othersIn / influenceQuorum}
          label={t('hosting.influence.progress')}
          className="w-12"
        />
      }
    />
  );
}
