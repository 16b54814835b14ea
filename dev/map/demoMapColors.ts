import type {ExpressionSpecification} from 'maplibre-gl';
import {palette} from '../../src/theme/palette';

export type MapColor = string | ExpressionSpecification;
export type MapColors = Record<
  'land' | 'park' | 'water' | 'road' | 'label',
  MapColor
>;

const {light, dark} = palette;

function mix(base: string, tint: string, share: number): MapColor {
  return ['interpolate', ['linear'], share, 0, base, 1, tint];
}

export const mapColors: Record<keyof typeof palette, MapColors> = {
  light: {
    land: mix(light.hairline, light.page, 0.35),
    park: mix(light.limeSoft, light.lime, 0.15),
    water: mix(light.skySoft, light.sky, 0.2),
    road: light.card,
    label: light.quiet,
  },
  dark: {
    land: mix(dark.page, dark.card, 0.5),
    park: mix(dark.limeSoft, dark.card, 0.3),
    water: dark.skySoft,
    road: dark.hairline,
    label: dark.quiet,
  },
};
