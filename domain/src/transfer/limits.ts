export const IMPORT_LIMITS = {
  fileBytes: 5 * 1024 * 1024,
  unpackedBytes: 50 * 1024 * 1024,
  /** Rows times columns over a whole workbook, blank cells between filled ones included. */
  cells: 3_000_000,
  rows: 10_000,
  /** The checked rows as JSON, which repeats each field's name. */
  requestBytes: 10 * 1024 * 1024,
} as const;
