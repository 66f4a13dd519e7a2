export { BarText } from './BarText';
export * from './metrics';
export { inkOn, type Tone } from './palette';
export { makeStyles, useTheme, type Theme } from './theme';
export { useBreakpoint } from './useBreakpoint';
