import { Children, isValidElement, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { useTheme, type Space } from '../../theme';
import { Row } from './Layout';

interface ColumnsProps {
  children: ReactNode;
  /** The narrowest that a column of normal text may be before it wraps to a line of its own. */
  min?: DimensionValue;
  gap?: Space;
}

/** Equal columns where there is room, and a stack where there is not. */
export function Columns({ children, min = 260, gap = 'md' }: ColumnsProps) {
  const { textScale } = useTheme();
  const flexBasis = typeof min === 'number' ? min * textScale : min;
  return (
    <Row wrap gap={gap} align="stretch">
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis }}
        >
          {child}
        </View>
      ))}
    </Row>
  );
}
