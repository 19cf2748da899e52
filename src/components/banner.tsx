import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { TextButton } from './text-button';
import { radii, spacing } from './theme';
import { useTintColors } from './tint';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  title?: string;
  tone?: 'warning' | 'accent' | 'neutral';
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon: Icon, message, title, tone = 'warning', action }: BannerProps) {
  const { backgroundColor, color } = useTintColors(tone);
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <Icon size={20} color={color} />
      <View style={styles.body}>
        {title ? (
          <Text variant="label" weight="semibold" style={{ color }}>
            {title}
          </Text>
        ) : null}
        <Text variant="label" style={[styles.message, { color }]}>
          {message}
        </Text>
        {action && (
          <View style={styles.action}>
            <TextButton
              {...action}
              variant="label"
              tone={tone === 'warning' ? 'warning' : 'accent'}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  body: { flex: 1 },
  message: { fontSize: 14 },
  action: { alignItems: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
