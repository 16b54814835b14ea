import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CancelIcon, RepeatIcon} from '../../../components/icons/icons';
import {MenuSheet} from '../../../components/sheets/MenuSheet';
import {useCreateLink, useTurnOffLink} from '../../../hooks/inviting/links';
import {useIsOffline} from '../../../store/connection';
import {ConfirmWriteSheet} from '../../shared/ConfirmWriteSheet';

interface LinkMenuProps {
  eventId: string;
  open: boolean;
  onClose(): void;
}

export function LinkMenu({eventId, ...menu}: LinkMenuProps): ReactElement {
  const {t} = useTranslation();
  const disabled = useIsOffline();
  const [asked, setAsked] = useState<string | null>(null);
  const close = (): void => setAsked(null);
  const acts = [
    {
      name: 'replace',
      icon: RepeatIcon,
      write: useCreateLink(eventId, {replace: true}),
    },
    {name: 'turnOff', icon: CancelIcon, write: useTurnOffLink(eventId)},
  ] as const;

  return (
    <>
      <MenuSheet
        title={t('inviting.link.options')}
        actions={acts.map(({name, icon}) => ({
          icon,
          disabled,
          label: t(`inviting.link.${name}.action`),
          hint: t(`inviting.link.${name}.hint`),
          destructive: name === 'turnOff',
          onPress: () => setAsked(name),
        }))}
        {...menu}
      />
      {acts.map(({name, write}) => (
        <ConfirmWriteSheet
          key={name}
          destructive
          open={asked === name}
          title={t(`inviting.link.${name}.title`)}
          message={t('inviting.link.stopMessage')}
          confirmLabel={t(`inviting.link.${name}.action`)}
          write={write}
          onConfirm={() => write.mutate(undefined, {onSuccess: close})}
          onClose={close}
        />
      ))}
    </>
  );
}
