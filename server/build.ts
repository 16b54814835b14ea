import {buildSync} from 'esbuild';

buildSync({
  absWorkingDir: __dirname,
  entryPoints: ['src/main.ts'],
  outdir: '../dist/server',
  bundle: true,
  // One is native code; the other, megabytes that only the first start reads.
  external: ['argon2', 'zipcodes'],
  platform: 'node',
  target: 'node20',
  keepNames: true,
  sourcemap: true,
  sourcesContent: false,
  logLevel: 'warning',
});
