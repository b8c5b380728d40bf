import { giveConcession, waiveDue } from './corrections';
import { recordPayment, voidPayment } from './payments';
import {
  addCharge,
  addOpeningBalance,
  billAhead,
  generateDues,
  removeSkip,
  setOwnFee,
  skipMonth,
} from './plans';

export * from './accounts';
export * from './billing';
export * from './corrections';
export * from './dues';
export * from './monthTotals';
export * from './payments';
export * from './plans';
export * from './rows';

export const feeCommands = {
  'payment.record': recordPayment,
  'payment.void': voidPayment,
  'due.concede': giveConcession,
  'due.waive': waiveDue,
  'dues.generate': generateDues,
  'dues.billAhead': billAhead,
  'fee.setOwn': setOwnFee,
  'openingBalance.add': addOpeningBalance,
  'charge.add': addCharge,
  'month.skip': skipMonth,
  'month.unskip': removeSkip,
};
