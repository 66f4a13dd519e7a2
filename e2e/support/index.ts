export { expect } from '@playwright/test';
export { test } from './fixtures';
export * from './organisation';
export * from './pages';
export * from './seed';
