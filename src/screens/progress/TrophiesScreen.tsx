import {trophyKinds} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StackScreen} from '../../components/layout/StackScreen';
import {useProgressQuery} from '../../hooks/progress/points';
import type {ScreenProps} from '../../navigation/routes';
import {Pending} from '../shared/Pending';
import {TrophyShelf} from './trophies/TrophyShelf';

export function TrophiesScreen({
  navigation,
}: ScreenProps<'Trophies'>): ReactElement {
  const {t} = useTranslation();
  const read = useProgressQuery();
  const progress = read.data;

  return (
    <StackScreen
      title={t('progress.trophies.title')}
      glow="iris"
      glowFrom="top"
      onBack={navigation.goBack}>
      {progress ? (
        trophyKinds.map(kind => (
          <TrophyShelf key={kind} kind={kind} progress={progress} />
        ))
      ) : (
        <Pending read={read} />
      )}
    </StackScreen>
  );
}
