export { createMemoryServer, type MemoryServer } from './memory-server';
export { refusal, sha256Of } from './memory-state';
export * from './sample-fleet';
export * from './samples';
