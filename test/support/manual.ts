import {execFile} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {promisify} from 'node:util';

/** A page's code blocks in one language, by the heading that each is under. */
export function codeBlocks(page: string, language: string) {
  const fenced = new RegExp(`^\`{3}${language}\n(.*?)^\`{3}`, 'ms');
  return Object.fromEntries(
    readFileSync(page, 'utf8')
      .split(/^#+ /m)
      .map(section => [section.split('\n')[0], fenced.exec(section)?.[1]])
      .filter(([, code]) => code),
  );
}

/** Resolves to what the program printed, or rejects with its errors. */
async function feed(program, args, input, options) {
  const running = promisify(execFile)(program, args, options);
  running.child.stdin.end(input);
  return (await running).stdout;
}

export const psql = (databaseUrl, script, options = {}) =>
  feed('psql', ['-XAt', '-v', 'ON_ERROR_STOP=1', databaseUrl], script, options);

export const shell = (script, options = {}) =>
  feed('sh', ['-e'], script, options);
