import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { spacing, useTheme } from './theme';

interface DividerProps {
  isDashed?: boolean;
  /** Leaves the horizontal padding of a row free. */
  isInset?: boolean;
}

export function Divider({ isDashed, isInset }: DividerProps) {
  const { colors } = useTheme();
  const style = { height: 1, marginHorizontal: isInset ? spacing.lg : 0 };

  if (!isDashed) {
    return <View style={[style, { backgroundColor: colors.border }]} />;
  }
  // iOS does not draw a dashed border on a single edge.
  return (
    <View style={style}>
      <Svg width="100%" height={1}>
        <Line x1={0} y1={0.5} x2="100%" y2={0.5} stroke={colors.border} strokeDasharray="4 3" />
      </Svg>
    </View>
  );
}
