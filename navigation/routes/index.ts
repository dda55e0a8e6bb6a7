export * from './account';
export * from './assistant';
export * from './auth';
export * from './homework';
export * from './speaking';
export * from './teaching';
export * from './submissions';
export * from './practice';
