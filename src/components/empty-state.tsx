import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { IconTile } from './icon-tile';
import { Text } from './text';
import { createThemedStyles, radii, spacing, useTheme } from './theme';

const ROAD_PATH = 'M10 44C48 44 56 14 92 14S140 29 162 29S188 18 200 14';

function RoadIllustration() {
  const { colors, isDark } = useTheme();
  return (
    <Svg width={210} height={56} viewBox="0 0 210 56" fill="none">
      <Path d={ROAD_PATH} stroke={colors.border} strokeWidth={14} strokeLinecap="round" />
      <Path d={ROAD_PATH} stroke={colors.textSecondary} strokeWidth={1.5} strokeDasharray="5 7" />
      <Circle cx={10} cy={44} r={8} fill={colors.accent} />
      <Circle cx={200} cy={14} r={8} fill={isDark ? colors.highlight : colors.hero} />
    </Svg>
  );
}

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the road illustration. */
  icon?: LucideIcon;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View aria-hidden style={styles.illustration}>
        {icon ? <IconTile icon={icon} size={56} /> : <RoadIllustration />}
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text tone="secondary" align="center">
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  illustration: { alignItems: 'center', marginBottom: spacing.md },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
}));
