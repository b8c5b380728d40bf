import { compact } from 'es-toolkit';

/** Joins the facts that are present: `Physics · 16 students`. */
export const dotted = (...facts: (string | false | null | undefined)[]) => compact(facts).join(' · ');
