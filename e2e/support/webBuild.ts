import {execSync} from 'node:child_process';

const readyMade = process.env.E2E_WEB_DIR;

export const webRoot = readyMade || 'dist/web';

/** Playwright's global set-up: one release build serves the whole run. */
export default function buildOnce() {
  if (!readyMade) {
    execSync('npm run --silent build', {stdio: 'inherit'});
  }
}
