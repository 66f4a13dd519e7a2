export { device } from './device';
export * from './inspections';
export * from './master-data';
export * from './session';
