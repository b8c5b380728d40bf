import type { BatchClass, Book, SheetLine } from '@takhti/domain';

export interface OpenSheet extends BatchClass {
  /** With the older rows that the sheet needs. */
  book: Book;
  lines: SheetLine[];
}
