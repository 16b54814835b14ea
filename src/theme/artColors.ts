import type {VenueType} from '@turnout/contract';
import {brand} from './palette';

// Colours that only artwork uses. They are the same in both themes.

export const gradients = {
  meadow: {from: '#D2E897', to: '#859D47'},
  turf: {from: '#D2E897', to: '#A9C85A'},
  sunset: {from: '#FFE3B0', to: '#FF9F5A'},
  daylight: {from: '#D9F2FF', to: brand.sky},
  lavender: {from: '#DEDEFC', to: '#9090F2'},
  dusk: {from: '#1B1D21', to: '#3F3F85'},
};

export const venueGrounds: Record<VenueType, {from: string; to: string}> = {
  street_pitch: gradients.meadow,
  club_ground: gradients.sunset,
  park: gradients.daylight,
  hall: gradients.lavender,
};

export const metals = {
  bronze: {shine: '#F5B888', shade: '#B8692A'},
  silver: {shine: '#E9EDF5', shade: '#98A2B6'},
  gold: {shine: '#FFE9A3', shade: '#E0A020'},
};

/** Every pair reaches a contrast of 4.5. */
export const crestColors = [
  {shield: '#6262DC', initials: brand.snow},
  {shield: brand.night, initials: brand.lime},
  {shield: brand.yellow, initials: brand.night},
  {shield: brand.sky, initials: brand.night},
  {shield: brand.orange, initials: brand.night},
  {shield: brand.pink, initials: brand.night},
  {shield: brand.lime, initials: brand.night},
] as const;
