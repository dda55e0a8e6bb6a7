export * from './account';
export * from './auth';
