export { expect } from '@playwright/test';
export { ONLINE_ONLY, test } from './fixtures';
export * from './organisation';
export * from './pages';
export * from './seed';
