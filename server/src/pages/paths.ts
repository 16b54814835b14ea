import type {VenueType} from '@turnout/contract';

export const assetPath = (file: string): string => `/pages/${file}`;

export const confirmPath = (token: string): string => `/mail/confirm/${token}`;

export const unsubscribePath = (token: string): string =>
  `/mail/unsubscribe/${token}`;

/** What the pictures of a type of venue are named. */
export const sceneName = (type: VenueType): string => type.replace('_', '-');
