import type {EventSummary, Link} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gradient} from '../../../components/artwork/Gradient';
import {Tappable} from '../../../components/buttons/Tappable';
import {Sheet} from '../../../components/sheets/Sheet';
import {Text} from '../../../components/Text';
import {gradients} from '../../../theme/artColors';
import {QrCode} from './QrCode';

interface QrButtonProps {
  event: EventSummary;
  link: Link;
  size: number;
}

/** A small QR code, which opens large enough to hold up to a team. */
export function QrButton({event, link, size}: QrButtonProps): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <Tappable
        aria-label={t('inviting.link.enlarge')}
        className="rounded-field"
        onPress={() => setOpen(true)}>
        <QrCode url={link.url} size={size} />
      </Tappable>
      <Sheet
        open={isOpen}
        title={t('inviting.link.scanTitle')}
        onClose={() => setOpen(false)}>
        <View className="items-center gap-3 overflow-hidden rounded-card px-4 py-5">
          <Gradient {...gradients.lavender} />
          <Text variant="subheading" tone="night" className="text-center">
            {event.title}
          </Text>
          <View accessible role="img" aria-label={t('inviting.link.qrCode')}>
            <QrCode url={link.url} size={248} />
          </View>
          <Text
            selectable
            variant="title"
            tone="night"
            className="tracking-[2px]">
            {link.code}
          </Text>
        </View>
        <Text tone="quiet" className="text-center">
          {t('inviting.link.scanHint')}
        </Text>
      </Sheet>
    </>
  );
}
