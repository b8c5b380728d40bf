export * from './accounts';
export * from './classes';
export * from './fees';
export * from './institute';
export * from './messages';
export * from './roster';
export * from './sync';
