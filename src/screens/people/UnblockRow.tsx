import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/feedback/showToast';
import {useUnblock} from '../../hooks/people';
import {WriteButton} from '../shared/WriteButton';
import {WriteFailure} from '../shared/WriteFailure';
import {PersonRow} from './PersonRow';

export function UnblockRow(
  row: ComponentProps<typeof PersonRow>,
): ReactElement {
  const {t} = useTranslation();
  const {id, displayName: name} = row.person;
  const unblock = useUnblock(id, () =>
    showToast({title: t('people.unblock.done', {name})}),
  );

  return (
    <>
      <PersonRow
        {...row}
        trailing={
          <WriteButton
            size="small"
            label={t('people.unblock.action')}
            aria-label={t('people.unblock.named', {name})}
            loading={unblock.isPending}
            onPress={unblock.mutate}
          />
        }
      />
      <WriteFailure write={unblock} />
    </>
  );
}
