export * from './analytics';
export * from './batchReport';
export * from './calendar';
export * from './needsACall';
export * from './studentReport';
