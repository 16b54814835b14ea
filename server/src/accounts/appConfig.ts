import type {AppConfig} from '@turnout/contract';
import type {Context} from '../context';

export async function getConfig({settings}: Context): Promise<AppConfig> {
  return {
    defaultCentre: {lat: settings.DEFAULT_LAT, lng: settings.DEFAULT_LNG},
    mapStyleUrl: settings.MAP_STYLE_URL ?? null,
    darkMapStyleUrl: settings.DARK_MAP_STYLE_URL ?? null,
    termsUrl: settings.TERMS_URL ?? null,
    privacyUrl: settings.PRIVACY_URL ?? null,
  };
}
