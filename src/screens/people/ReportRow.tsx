import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {WarningIcon} from '../../components/icons/icons';
import {WriteRow} from '../shared/WriteRow';
import {ReportSheet} from './ReportSheet';

export function ReportRow({personId}: {personId: string}): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <WriteRow
        icon={WarningIcon}
        title={t('people.report.action')}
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
