import { z } from 'zod';
import { monthField, withRange } from '../core';

export const exportQuery = z.discriminatedUnion('of', [
  z.object({ of: z.literal('everything') }),
  withRange({ of: z.literal('range') }),
  z.object({ of: z.literal('students') }),
  z.object({ of: z.literal('dues'), month: monthField }),
  withRange({ of: z.literal('receipts') }),
]);
export type ExportQuery = z.output<typeof exportQuery>;

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
