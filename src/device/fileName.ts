// Fifty characters of up to four bytes fit every file system's 255.
const MAX_LENGTH = 50;

/** A title as a file name, without its extension, that names no other folder. */
export function toFileName(title: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['event'];
  return [...words.join('-')].slice(0, MAX_LENGTH).join('');
}
