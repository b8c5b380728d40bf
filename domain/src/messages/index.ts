export * from './alerts';
export * from './queueing';
export * from './rows';

export const messageCommands = {};
