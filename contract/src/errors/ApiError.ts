import type * as z from 'zod';
import {
  describeProblem,
  isProblemCode,
  problems,
  type Problem,
  type ProblemCode,
  type ProblemDetails,
} from './problems';

export interface ErrorBody extends Problem {
  message: string;
  fields?: Record<string, string>;
}

/** The one error of the API: the server throws it and the client rebuilds it. */
export class ApiError extends Error implements ErrorBody {
  override readonly name = 'ApiError';
  readonly code: ProblemCode;
  readonly status: number;
  readonly fields?: Record<string, string>;
  readonly details?: ProblemDetails;

  constructor(problem: Problem & Partial<ErrorBody>) {
    super(problem.message ?? describeProblem(problem));
    const {status, field} = problems[problem.code];
    this.code = problem.code;
    this.status = status;
    this.fields =
      problem.fields ?? (field ? {[field]: this.message} : undefined);
    this.details = problem.details;
  }

  toJSON(): ErrorBody {
    const {code, message, fields, details} = this;
    return {code, message, fields, details};
  }
}

export function refuse(code: ProblemCode): never {
  throw new ApiError({code});
}

/** Turns a rule's "no" into the API's error. */
export function refuseIf(problem: Problem | null): void {
  if (problem) {
    throw new ApiError(problem);
  }
}

/** Parses input, or refuses it with a sentence for each bad field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const fields: Record<string, string> = {};
  for (const {path, message} of result.error.issues) {
    // Our schemas give a problem code as their message, for forms to translate.
    fields[String(path[0] ?? 'body')] ??= isProblemCode(message)
      ? describeProblem({code: message})
      : message;
  }
  const message = Object.entries(fields)
    .map(([field, sentence]) => `${field}: ${sentence}`)
    .join(' ');
  throw new ApiError({code: 'invalid_input', message, fields});
}
