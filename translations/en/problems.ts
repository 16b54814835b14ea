import {problems as kinds, type ProblemCode} from '@turnout/contract';

/** The English texts are the API's own, so they are written once, there. */
export const problems = Object.fromEntries(
  Object.entries(kinds).map(([code, {message}]) => [code, message]),
) as Record<ProblemCode, string>;
