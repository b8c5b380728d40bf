import { COLUMN_ROLES, type ColumnRole, type JudgedLine } from '@takhti/domain';

export const faultyCell = (line: JudgedLine): ColumnRole | undefined =>
  COLUMN_ROLES.find((role) => line.verdict === 'held' && role === line.problem.field);
