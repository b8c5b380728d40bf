export * from './columns';
export * from './exportQuery';
export * from './importRoster';
export * from './layout';
export * from './limits';
export * from './lines';
export * from './preview';
