import type { Comparison } from '../types/template.types';

/** For two numbers, or two days. */
export const COMPARE: Record<
  Comparison,
  <Value extends number | string>(value: Value, limit: Value) => boolean
> = {
  under: (value, limit) => value < limit,
  atMost: (value, limit) => value <= limit,
  equals: (value, limit) => value === limit,
  atLeast: (value, limit) => value >= limit,
  over: (value, limit) => value > limit,
};
