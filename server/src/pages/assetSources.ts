import path from 'node:path';

/** The app's artwork and fonts, and the pages' own files. The build merges them. */
export const assetSources = [
  path.join(__dirname, '../../../src/assets'),
  path.join(__dirname, 'static'),
];
