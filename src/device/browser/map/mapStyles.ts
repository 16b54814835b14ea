import type {StyleSpecification} from 'maplibre-gl';

/** For each colour scheme, a MapLibre style or the address of one. */
export type MapStyles = Record<'light' | 'dark', StyleSpecification | string>;
