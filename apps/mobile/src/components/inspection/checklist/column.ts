import { contentWidth, space } from '../../../theme';

/** The bars and the scrolling reach the edges; what they hold shares this column. */
export const column = {
  width: '100%',
  maxWidth: contentWidth.list,
  alignSelf: 'center',
  paddingHorizontal: space.lg,
} as const;
