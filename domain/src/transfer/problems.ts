import type { ProblemTexts } from '../core';

export const transferProblems = {} satisfies ProblemTexts;
