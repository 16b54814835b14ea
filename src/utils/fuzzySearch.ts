import Fuse from 'fuse.js';

/** Forgives typos and accents. Closest first; equal matches keep their order. */
export function fuzzySearch<Item>(
  items: Item[],
  key: keyof Item & string,
  typed: string,
): Item[] {
  const index = new Fuse(items, {
    keys: [key],
    ignoreDiacritics: true,
    ignoreFieldNorm: true,
    threshold: 0.3,
    // The start of a name ranks higher, but the end of a long one still matches.
    distance: 1000,
  });
  return index.search(typed.trim().replace(/\s+/g, ' ')).map(({item}) => item);
}
