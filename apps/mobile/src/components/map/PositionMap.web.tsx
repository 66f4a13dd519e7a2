export { PositionCard as PositionMap } from './PositionCard';
