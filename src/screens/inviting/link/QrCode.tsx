import type {ReactElement} from 'react';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {brand} from '../../../theme/palette';

/** Dark on white with a white margin in both themes, as scanners need. */
export function QrCode({url, size}: {url: string; size: number}): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-field bg-snow"
      style={{width: size, height: size}}>
      <QRCode
        value={url}
        size={Math.round(size * 0.82)}
        color={brand.night}
        backgroundColor={brand.snow}
      />
    </View>
  );
}
