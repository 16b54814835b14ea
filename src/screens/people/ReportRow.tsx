import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {InfoRow} from '../../components/content/InfoRow';
import {WarningIcon} from '../../components/icons/icons';
import {useIsOffline} from '../../store/connection';
import {ReportSheet} from './ReportSheet';

export function ReportRow({personId}: {personId: string}): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <InfoRow
        icon={WarningIcon}
        title={t('people.report.action')}
        trailing={null}
        disabled={useIsOffline()}
        onPress={() => setOpen(true)}
      />
      <ReportSheet
        subject={{kind: 'person', id: personId}}
        open={isOpen}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
