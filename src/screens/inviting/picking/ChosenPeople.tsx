import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Tappable} from '../../../components/buttons/Tappable';
import {Icon} from '../../../components/icons/Icon';
import {CloseIcon} from '../../../components/icons/icons';
import {Avatar} from '../../../components/people/Avatar';
import {Text} from '../../../components/Text';
import {firstName} from '../../../utils/format';
import {SideScroller} from './SideScroller';
import type {Draft} from './useDraft';

/** The latest choice comes first, where it shows without scrolling. */
export function ChosenPeople({draft}: {draft: Draft}): ReactElement {
  const {t} = useTranslation();

  return (
    <SideScroller label={t('inviting.pick.selected')}>
      {[...draft.people].reverse().map(person => (
        <Tappable
          key={person.id}
          aria-label={t('inviting.pick.remove', {name: person.displayName})}
          className="min-h-touch justify-center rounded-full"
          onPress={() => draft.toggle([person])}>
          <View className="flex-row items-center gap-1.5 rounded-full bg-violet-soft p-1 pr-2">
            <Avatar avatarId={person.avatarId} size={28} />
            <Text variant="smallLabel" numberOfLines={1} className="max-w-32">
              {firstName(person.displayName)}
            </Text>
            <Icon icon={CloseIcon} size={16} />
          </View>
        </Tappable>
      ))}
    </SideScroller>
  );
}
