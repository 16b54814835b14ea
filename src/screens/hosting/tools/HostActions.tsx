import {useNavigation} from '@react-navigation/native';
import type {EventDetail} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Action} from '../../../components/buttons/Action';
import {Tappable} from '../../../components/buttons/Tappable';
import {Icon, type Glyph} from '../../../components/icons/Icon';
import {CancelIcon, EditIcon, SendIcon} from '../../../components/icons/icons';
import {Text} from '../../../components/Text';
import {useIsOffline} from '../../../store/connection';
import {AnnounceSheet} from './AnnounceSheet';
import {CancelSheet} from './CancelSheet';

interface HostActionsProps {
  event: EventDetail;
  canCancel: boolean;
}

export function HostActions({
  event,
  canCancel,
}: HostActionsProps): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const [sheet, setSheet] = useState<'announce' | 'cancel' | null>(null);
  const close = (): void => setSheet(null);

  return (
    <>
      <View className="flex-row flex-wrap gap-2 py-1.5">
        <ActionTile
          icon={EditIcon}
          label={t('hosting.tools.edit')}
          onPress={() => navigate('EditEvent', {eventId: event.id})}
        />
        <ActionTile
          icon={SendIcon}
          label={t('hosting.tools.announce')}
          onPress={() => setSheet('announce')}
        />
        {canCancel && (
          <ActionTile
            icon={CancelIcon}
            tone="danger"
            label={t('common.cancel')}
            onPress={() => setSheet('cancel')}
          />
        )}
      </View>
      <AnnounceSheet
        event={event}
        open={sheet === 'announce'}
        onClose={close}
      />
      <CancelSheet event={event} open={sheet === 'cancel'} onClose={close} />
    </>
  );
}

function ActionTile({
  icon,
  label,
  tone = 'ink',
  onPress,
}: Action & {icon: Glyph; tone?: 'ink' | 'danger'}): ReactElement {
  return (
    <Tappable
      disabled={useIsOffline()}
      onPress={onPress}
      className="min-w-16 grow basis-0 items-center gap-1 rounded-field bg-page px-1 py-3">
      <Icon icon={icon} size={22} color={tone} />
      <Text variant="smallLabel" tone={tone} className="text-center">
        {label}
      </Text>
    </Tappable>
  );
}
