import {openFakeBackend} from './fakeBackend';
import {openPostgresBackend} from './postgresBackend';
import {townOn, type Town} from './Town';

/** Runs each topic's tests on one real server, then on one fake. */
export function onEachBackend(topics: Record<string, (town: Town) => void>) {
  describe.each([
    ['PostgreSQL', openPostgresBackend],
    ['the fake', openFakeBackend],
  ])('on %s', (_, openBackend) => {
    const town = townOn(openBackend);
    for (const [topic, defineTests] of Object.entries(topics)) {
      describe(topic, () => defineTests(town));
    }
  });
}
