import type { LucideIcon } from 'lucide-react-native';

import { IconTile } from './icon-tile';
import { RowLayout } from './row-layout';
import { Text } from './text';
import { createThemedStyles, radii, spacing, useIsShortWindow } from './theme';
import { joinLabels, Touchable } from './touchable';

interface OptionCardProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  value?: string;
  unit?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One radio button. Siblings belong in a View with `role="radiogroup"`. */
export function OptionCard(props: OptionCardProps) {
  const { icon, title, subtitle, value, unit, isSelected, onPress } = props;
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={joinLabels(title, subtitle, value, unit)}
      onPress={() => onPress()}
      style={[styles.card, !isShortWindow && styles.padded, isSelected && styles.selected]}
    >
      <RowLayout
        leading={
          <IconTile
            icon={icon}
            size={isShortWindow ? 38 : 46}
            tone={isSelected ? 'solid' : 'accent'}
          />
        }
        values={
          value && (
            <>
              <Text variant="heading" isTabular>
                {value}
              </Text>
              <Text variant="footnote" tone="secondary">
                {unit}
              </Text>
            </>
          )
        }
      >
        <Text weight="semibold">{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </RowLayout>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  padded: { paddingVertical: spacing.xs },
  selected: { borderColor: colors.accent },
}));
