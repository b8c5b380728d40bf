import { archiveBatch, createBatch, restoreBatch, updateBatch } from './batches';
import { addHoliday, removeHoliday } from './holidays';
import { addExtraClass, cancelClass, restoreClass } from './sessions';
import { saveSheet, undoSheet } from './sheet';

export * from './access';
export * from './agenda';
export * from './batches';
export * from './calendar';
export * from './holidays';
export * from './marks';
export * from './rollCall';
export * from './rows';
export * from './sessions';
export * from './sheet';
export * from './tallies';

export const classCommands = {
  'batch.create': createBatch,
  'batch.update': updateBatch,
  'batch.archive': archiveBatch,
  'batch.restore': restoreBatch,
  'holiday.add': addHoliday,
  'holiday.remove': removeHoliday,
  'class.addExtra': addExtraClass,
  'class.cancel': cancelClass,
  'class.restore': restoreClass,
  'sheet.save': saveSheet,
  'sheet.undo': undoSheet,
};
