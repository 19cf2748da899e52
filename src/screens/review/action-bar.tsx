import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Text } from '../../components/text';
import { createThemedStyles, spacing, useTheme } from '../../components/theme';
import { Touchable } from '../../components/touchable';

export interface BarAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionBarProps {
  actions: BarAction[];
  isDisabled?: boolean;
}

/** A row of actions, each with its icon above its label. */
export function ActionBar({ actions, isDisabled }: ActionBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.bar}>
      {actions.map(({ label, icon: Icon, onPress, isDestructive }) => {
        const tone = isDestructive ? 'danger' : 'accent';
        return (
          <Touchable
            key={label}
            label={label}
            onPress={() => onPress()}
            isDisabled={isDisabled}
            style={styles.action}
          >
            <Icon size={20} color={colors[tone]} />
            <Text
              variant="caption"
              weight="semibold"
              tone={tone}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  action: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: 10 },
}));
