// Kana, Han and Hangul: names in these are written without spaces.
const unspacedScript = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;

/** Whether search text may match inside a word. Two letters must start one. */
export function matchesMidWord(text: string): boolean {
  return text.length > 2 || unspacedScript.test(text);
}

/** Text without its letter case and accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/’/g, "'");
}

/** Replaces a title that named its host, once their account is deleted. */
export const namelessTitle = 'Former member’s event';

function wordsOf(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{M}]{2,}/gu) ?? [];
}

/**
 * Whether text holds any word of a name. A short word must start one of the
 * text's, and may gain an ending: Ana is in "Anas", but not in "Banana".
 */
export function mentionsName(text: string, name: string): boolean {
  return wordsOf(name).some(part =>
    wordsOf(text).some(word =>
      part.length > 4 || unspacedScript.test(name)
        ? word.includes(part)
        : word.startsWith(part) && word.length <= part.length + 1,
    ),
  );
}
