import * as z from 'zod';
import type {ProblemCode} from '../errors/problems';

interface Length {
  min: number;
  max: number;
}

const unreadable = /[^\P{Cc}\n\t]|\p{Cs}/u;
// Zero-width joiners are not among these: emoji and Persian need them.
const invisible = /[\u200B\u2060\uFEFF]/g;
const visible = /[^\s\p{Default_Ignorable_Code_Point}]/u;

function tidy(text: string): string {
  return visible.test(text)
    ? text.replace(invisible, '').normalize('NFC').trim()
    : '';
}

/** Counts as PostgreSQL's char_length will count the stored text. */
export function countCharacters(text: string): number {
  return [...tidy(text)].length;
}

function boundedText(
  clean: (text: string) => string,
  {min, max}: Length,
  problem: ProblemCode,
): z.ZodString {
  return z
    .string(problem)
    .overwrite(text => clean(tidy(text)))
    .refine(text => !unreadable.test(text), 'unreadable_text')
    .refine(text => {
      const length = countCharacters(text);
      return length >= min && length <= max;
    }, problem)
    .meta({minLength: min, maxLength: max});
}

export function singleLine(length: Length, problem: ProblemCode): z.ZodString {
  return boundedText(text => text.replace(/\s+/g, ' '), length, problem);
}

export function multiLine(length: Length, problem: ProblemCode): z.ZodString {
  return boundedText(text => text.replace(/\r\n?/g, '\n'), length, problem);
}
