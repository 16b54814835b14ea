// Makes the JavaScript half of both release builds, as Gradle and Xcode would,
// so that it can be checked with Node alone.
const {execFile} = require('node:child_process');
const {mkdir, readFile, stat} = require('node:fs/promises');
const {availableParallelism} = require('node:os');
const path = require('node:path');
const {promisify} = require('node:util');

const run = promisify(execFile);

const OUTPUT = 'dist/native';
const BUDGET_MB = 8;
const HERMES_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

async function bundle(platform) {
  await run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Hermes does better than a minifier, and takes less time.
    '--minify=false',
    // Metro would leave one core idle, which is half of a small CI runner.
    `--max-workers=${availableParallelism()}`,
    `--bundle-output=${OUTPUT}/${platform}.bundle`,
    `--sourcemap-output=${OUTPUT}/${platform}.bundle.map`,
    `--assets-dest=${OUTPUT}/${platform}-assets`,
  ]);
  await checkSources(platform);
}

async function checkSources(platform) {
  const {sources} = JSON.parse(
    await readFile(`${OUTPUT}/${platform}.bundle.map`, 'utf8'),
  );
  if (!sources.includes(path.resolve('App.tsx'))) {
    throw new Error(`The ${platform} bundle does not hold App.tsx.`);
  }
  const fromDev = sources.filter(source =>
    source.startsWith(path.resolve('dev') + path.sep),
  );
  if (fromDev.length > 0) {
    throw new Error(`The ${platform} bundle holds ${fromDev.join(', ')}.`);
  }
}

async function compile(platform) {
  const bytecode = `${OUTPUT}/${platform}.hbc`;
  await run(
    require.resolve(
      `hermes-compiler/hermesc/${HERMES_BINARIES[process.platform]}`,
    ),
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecode}`,
      `${OUTPUT}/${platform}.bundle`,
    ],
  );

  const megabytes = (await stat(bytecode)).size / 1e6;
  console.log(`${bytecode}: ${megabytes.toFixed(1)} MB`);
  if (megabytes > BUDGET_MB) {
    throw new Error(`${bytecode} is over its budget of ${BUDGET_MB} MB.`);
  }
}

async function main() {
  await mkdir(OUTPUT, {recursive: true});
  // One Metro at a time, since NativeWind keeps its styles in a shared folder.
  await bundle('ios');
  await Promise.all([compile('ios'), bundle('android')]);
  await compile('android');
}

main().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
