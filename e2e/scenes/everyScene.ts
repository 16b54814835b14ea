import type {Act} from './Act';
import {newcomer, profile} from './acts/account';
import {attending, playing} from './acts/attending';
import {clubs, list, map, unplaced} from './acts/finding';
import {hosting, managing} from './acts/hosting';
import {inviting, links} from './acts/inviting';
import {failing, loading, offline} from './acts/outages';
import {progress} from './acts/progress';
import type {Stage} from './Stage';
import {test} from './test';

/** Between them: every screen and sheet, in each of its states. */
const acts: Record<string, Act> = {
  newcomer,
  profile,
  map,
  list,
  unplaced,
  clubs,
  attending,
  playing,
  hosting,
  managing,
  inviting,
  links,
  progress,
  loading,
  failing,
  offline,
};

/** Declares one test for each act, which stops at every scene for `inspect`. */
export function atEveryScene(
  title: string,
  inspect: (stage: Stage, scene: string) => Promise<void>,
) {
  for (const [act, {options = {}, allowedErrors, scenes}] of Object.entries(
    acts,
  )) {
    test.describe(() => {
      test.use(options);
      test(`${act}: ${title}`, async ({stage, consoleErrors}) => {
        test.slow();
        if (allowedErrors) {
          consoleErrors.allow(allowedErrors);
        }
        for (const [scene, steps] of Object.entries(scenes)) {
          await test.step(scene, async () => {
            await stage.play(steps);
            await inspect(stage, `${act}-${scene}`);
          });
        }
      });
    });
  }
}
