import type {Page} from '@playwright/test';
import type {Coordinates} from '@turnout/contract';
import {fixNear, wickerPark} from '../../test/support/chicago';

/** For Playwright's `geolocation` option. */
export function positionNear(place: Coordinates, metresAway = 0) {
  const {lat, lng, accuracy} = fixNear(place, metresAway);
  return {latitude: lat, longitude: lng, accuracy};
}

/** Where `town.addVenue()` puts a venue. */
export const defaultPosition = positionNear(wickerPark);

export function standAt(page: Page, place: Coordinates, metresAway = 0) {
  return page.context().setGeolocation(positionNear(place, metresAway));
}
