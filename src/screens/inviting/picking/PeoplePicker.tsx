import {countCharacters, type EventDetail} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Card} from '../../../components/content/Card';
import {SearchField} from '../../../components/forms/SearchField';
import {SwitchRow} from '../../../components/forms/SwitchRow';
import {RepeatIcon} from '../../../components/icons/icons';
import {useFormScrolling} from '../../../components/layout/useFormScrolling';
import {useTeammates} from '../../../hooks/inviting/sending';
import {LinkCard} from '../link/LinkCard';
import {SearchResults} from './SearchResults';
import {Teammates} from './Teammates';
import type {Draft} from './useDraft';

interface PeoplePickerProps {
  event: EventDetail;
  draft: Draft;
}

export function PeoplePicker({event, draft}: PeoplePickerProps): ReactElement {
  const {t} = useTranslation();
  const teammates = useTeammates(event.id);
  const [typed, setTyped] = useState('');
  const isSearching = countCharacters(typed) > 0;
  const scopeSwitch = event.laterDates > 0 && (
    <Card padding="none" className="px-4 py-1">
      <SwitchRow
        icon={RepeatIcon}
        title={t('inviting.pick.following')}
        subtitle={t('inviting.pick.followingHint', {
          count: event.laterDates + 1,
        })}
        value={draft.scope === 'following'}
        onChange={isOn => draft.setScope(isOn ? 'following' : 'this')}
      />
    </Card>
  );

  // While searching, all else makes way, so that results show above the keyboard.
  return (
    <ScrollView
      {...useFormScrolling()}
      contentContainerClassName="grow gap-3 px-gutter pb-6 pt-1">
      <View className={isSearching ? 'hidden' : 'flex'}>
        <LinkCard event={event} />
      </View>
      <SearchField
        label={t('inviting.pick.search')}
        value={typed}
        onChangeText={setTyped}
      />
      {isSearching && (
        <SearchResults
          eventId={event.id}
          typed={typed}
          teammates={teammates.data?.items ?? []}
          draft={draft}
          onClear={() => setTyped('')}
        />
      )}
      {scopeSwitch}
      {!isSearching && <Teammates teammates={teammates} draft={draft} />}
    </ScrollView>
  );
}
