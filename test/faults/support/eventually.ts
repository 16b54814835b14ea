import {setTimeout as pause} from 'node:timers/promises';

const tries = 1200;

/** Repeats `check` until it stops throwing. It gives up with the last error. */
export async function eventually(check) {
  for (let left = tries; ; left -= 1) {
    try {
      return await check();
    } catch (error) {
      if (left === 0) {
        throw error;
      }
      await pause(40);
    }
  }
}
