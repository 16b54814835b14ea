// Kana, Han and Hangul: names in these are written without spaces.
const unspacedScript = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;

/** Whether search text may match inside a word. Two letters must start one. */
export function matchesMidWord(text: string): boolean {
  return text.length > 2 || unspacedScript.test(text);
}
