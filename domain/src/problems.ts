import type { z } from 'zod';
import { assessmentProblems } from './assessments/problems';
import { classProblems } from './classes/problems';
import type { Problem } from './core';
import { coreProblems } from './core/problems';
import { feeProblems } from './fees/problems';
import { instituteProblems } from './institute/problems';
import { messageProblems } from './messages/problems';
import { peopleProblems } from './people/problems';
import { deviceProblems } from './sync/deviceProblems';
import { serverProblems } from './sync/serverProblems';
import { transferProblems } from './transfer/problems';

export const PROBLEMS = {
  ...coreProblems,
  ...serverProblems,
  ...deviceProblems,
  ...instituteProblems,
  ...classProblems,
  ...peopleProblems,
  ...assessmentProblems,
  ...feeProblems,
  ...messageProblems,
  ...transferProblems,
};

export type ProblemCode = keyof typeof PROBLEMS;

export const isProblemCode = (text: string): text is ProblemCode => Object.hasOwn(PROBLEMS, text);

/** The first thing that a schema found wrong. */
export function problemOf({ issues: [issue] }: z.ZodError): Problem {
  const code = issue && isProblemCode(issue.message) ? issue.message : 'invalid';
  const [field] = issue?.path ?? [];
  return typeof field === 'string' ? { code, field } : { code };
}

/** In English, for people who call the API directly. */
export const describeProblem = ({ code, values }: Problem): string =>
  PROBLEMS[code].en.replace(/{{(\w+)}}/g, (_, name: string) => String(values?.[name] ?? ''));
