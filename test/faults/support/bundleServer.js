const path = require('node:path');
const {build} = require('esbuild');

/** One file starts in a fraction of the time, and the tests start it often. */
module.exports = () =>
  build({
    entryPoints: [path.join(__dirname, 'serverEntry.ts')],
    outfile: path.join(__dirname, '../../../.cache/faults/server.js'),
    bundle: true,
    platform: 'node',
    external: ['argon2', 'zipcodes'],
  });
