import { addCharge, addOpeningBalance } from './charges';
import { giveConcession, waiveDue } from './corrections';
import { recordPayment, voidPayment } from './payments';
import { billAhead, generateDues, setOwnFee } from './plans';
import { removeSkip, skipMonth } from './skips';

export * from './accounts';
export * from './amountInWords';
export * from './billing';
export * from './charges';
export * from './corrections';
export * from './dues';
export * from './effects';
export * from './ledger';
export * from './monthTotals';
export * from './monthView';
export * from './payments';
export * from './plans';
export * from './receiptLines';
export * from './register';
export * from './rows';
export * from './skips';
export * from './upi';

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
