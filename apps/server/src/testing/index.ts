export * from './test-client';
export * from './test-database';
export * from './test-gate';
export * from './test-organisation';
export * from './test-server';
export * from './test-socket';
