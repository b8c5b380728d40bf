import type { ProblemTexts } from '../core';

export const messageProblems = {} satisfies ProblemTexts;
