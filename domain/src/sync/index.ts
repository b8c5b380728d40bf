export * from './commands';
export * from './execute';
export * from './history';
export * from './tutorView';
export * from './wire';
export * from './workingSet';
