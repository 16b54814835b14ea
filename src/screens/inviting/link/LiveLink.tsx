import type {EventDetail, Link} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Gradient} from '../../../components/artwork/Gradient';
import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {CopyIcon, MoreIcon, SendIcon} from '../../../components/icons/icons';
import {Text} from '../../../components/Text';
import {useColors} from '../../../theme/useColors';
import {QrButton} from './QrButton';
import {useShareLink} from './useShareLink';

const ROOMY_WIDTH = 380;

interface LiveLinkProps {
  event: EventDetail;
  link: Link;
  onOpenMenu(): void;
}

export function LiveLink({
  event,
  link,
  onOpenMenu,
}: LiveLinkProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const isRoomy = useWindowDimensions().width >= ROOMY_WIDTH;
  const {share, copy} = useShareLink(event, link);

  return (
    <View className="flex-row items-center gap-2.5 overflow-hidden rounded-card border border-violet-soft py-2 pl-2.5 pr-2">
      <Gradient from={colors.card} to={colors.violetSoft} />
      <QrButton event={event} link={link} size={isRoomy ? 100 : 84} />
      <View className="flex-1 pt-2">
        <Text variant="label">{t('inviting.link.title')}</Text>
        <View className="-mb-1.5 -mt-2.5 flex-row items-center">
          <Text
            selectable
            variant="caption"
            tone="quiet"
            className="flex-1 py-2.5">
            {t('inviting.link.code', {code: link.code})}
          </Text>
          <IconButton
            variant="plain"
            className="-ml-2.5 -mr-1"
            icon={MoreIcon}
            label={t('inviting.link.options')}
            onPress={onOpenMenu}
          />
        </View>
        <View className="flex-row flex-wrap gap-x-2">
          <Button
            size="small"
            icon={isRoomy ? SendIcon : undefined}
            label={t('inviting.link.share')}
            onPress={share}
          />
          <Button
            size="small"
            variant="card"
            icon={isRoomy ? CopyIcon : undefined}
            label={t('inviting.link.copy')}
            onPress={copy}
          />
        </View>
      </View>
    </View>
  );
}
