import {dropDatabase} from '../../dev/server/databases';
import {seedDatabase} from '../../dev/server/seed/seedDatabase';
import {startingPosition} from '../../dev/demo/chicago';
import {createTestDatabase} from '../../test/support/testServer';
import {positionNear} from '../support/position';
import {test as base} from '../support/test';
import {now, world} from './demo';
import {withLongestTexts} from './longestTexts';
import {Stage} from './Stage';

/** As the usual `test`, but on a copy of the demo world, seeded once a worker. */
export const test = base.extend<{stage: Stage}, {longestTexts: boolean}>({
  longestTexts: [false, {option: true, scope: 'worker'}],
  geolocation: positionNear(startingPosition),

  migratedDatabaseUrl: [
    async ({longestTexts}, use) => {
      const url = await createTestDatabase();
      const rows = longestTexts ? withLongestTexts(world) : world;
      await seedDatabase(url, new Date(now), rows);
      await use(url);
      await dropDatabase(url);
    },
    {scope: 'worker'},
  ],

  // The server comes first, so that it outlives the page.
  async stage({town, page}, use) {
    await town.moveTo(now);
    await use(new Stage(page, town));
  },
});
