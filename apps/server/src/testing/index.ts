export * from './test-client';
export * from './test-database';
export * from './test-organisation';
export * from './test-server';
