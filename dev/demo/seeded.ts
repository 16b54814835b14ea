import {v5} from 'uuid';

const namespace = '5b0f6c1e-7a43-4d0b-9a55-0c1ca6060614';

type Key = (string | number)[];

/** The same key always gives the same id, so a later start finds its rows. */
export function demoId(...key: Key): string {
  return v5(key.join('/'), namespace);
}

/** From 0 up to 1. It looks random, but depends on the key alone. */
export function roll(...key: Key): number {
  return parseInt(demoId(...key).slice(0, 8), 16) / 2 ** 32;
}
