import {cpSync, rmSync} from 'node:fs';
import path from 'node:path';
import {buildSync} from 'esbuild';
import {assetSources} from './src/pages/assetSources';

const outdir = path.join(__dirname, '../dist/server');
rmSync(outdir, {recursive: true, force: true});

buildSync({
  absWorkingDir: __dirname,
  entryPoints: ['src/main.ts'],
  outdir,
  bundle: true,
  // One is native code; the other, megabytes that only the first start reads.
  external: ['argon2', 'zipcodes'],
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  sourcesContent: false,
  logLevel: 'warning',
});

for (const folder of assetSources) {
  cpSync(folder, path.join(outdir, 'assets'), {recursive: true});
}
