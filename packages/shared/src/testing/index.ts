export { createMemoryServer } from './memory-server';
export { apiError, sha256Of } from './memory-state';
export * from './sample-fleet';
export * from './samples';
