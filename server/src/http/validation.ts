import type { Problem } from '@carryfolio/contract/errors';
import { z } from 'zod';
import { HttpError } from './HttpError';

const MAX_PROBLEM_COUNT = 100;

export function toProblems(error: z.ZodError, pathPrefix: PropertyKey[] = []): Problem[] {
  return error.issues.map((issue) => ({
    path: z.core.toDotPath([...pathPrefix, ...issue.path]) || 'body',
    message: issue.message,
  }));
}

export function createValidationError(problems: Problem[]): HttpError {
  const [first] = problems;
  return new HttpError(
    'validationFailed',
    `${first?.path}: ${first?.message}`,
    problems.slice(0, MAX_PROBLEM_COUNT),
  );
}

/** Throws a 422 error unless `problems` is empty. It stops iterating at `MAX_PROBLEM_COUNT`. */
export function assertNoProblems(problems: Iterable<Problem>): void {
  const reported: Problem[] = [];
  for (const problem of problems) {
    if (reported.push(problem) === MAX_PROBLEM_COUNT) break;
  }
  if (reported.length > 0) throw createValidationError(reported);
}

export function parseInput<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  pathPrefix?: PropertyKey[],
): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationError(toProblems(result.error, pathPrefix));
  return result.data;
}
