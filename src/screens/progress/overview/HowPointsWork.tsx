import {pointKinds} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/content/Card';
import {InfoRow} from '../../../components/content/InfoRow';
import {SectionHeader} from '../../../components/content/SectionHeader';
import {IconTile} from '../../../components/icons/IconTile';
import {pointKindLooks} from '../../../components/icons/looks';

export function HowPointsWork(): ReactElement {
  const {t} = useTranslation();

  return (
    <>
      <SectionHeader title={t('progress.how.title')} className="mt-1" />
      <Card padding="rows">
        {pointKinds.map(kind => (
          <InfoRow
            key={kind}
            leading={<IconTile {...pointKindLooks[kind]} size={42} />}
            title={t(`progress.how.${kind}.title`)}
            subtitle={t(`progress.how.${kind}.detail`)}
          />
        ))}
      </Card>
    </>
  );
}
