export { account } from './account';
export { classes } from './classes';
export { common } from './common';
export { fees } from './fees';
export { messages } from './messages';
export { people } from './people';
export { reports } from './reports';
export { transfer } from './transfer';
