import type { classes as en } from '../en/classes';

export const classes: typeof en = {};
