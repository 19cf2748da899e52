import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { RowLayout } from './row-layout';
import { Text } from './text';
import { useTheme } from './theme';
import { joinLabels, Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  /** A bare icon. */
  icon?: LucideIcon;
  /** An IconTile or an Avatar. It makes the title semibold. */
  leading?: ReactNode;
  /** Must not be a control when `onPress` is set. */
  trailing?: ReactNode;
  tone?: 'default' | 'accent' | 'danger';
  onPress?: () => void;
  hasChevron?: boolean;
  /** Defined for a row that shows and hides other rows. */
  isExpanded?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon: Icon,
  leading,
  trailing,
  tone = 'default',
  onPress,
  hasChevron,
  isExpanded,
  isDisabled,
}: ListRowProps) {
  const { colors } = useTheme();
  const iconColor = tone === 'default' ? colors.textSecondary : colors[tone];
  const content = (
    <RowLayout
      leading={Icon ? <Icon size={20} color={iconColor} /> : leading}
      values={
        value && (
          <Text tone="secondary" isTabular>
            {value}
          </Text>
        )
      }
      trailing={
        <>
          {trailing}
          {hasChevron && <ChevronRight size={20} color={colors.textSecondary} />}
        </>
      }
    >
      <Text tone={tone} weight={leading ? 'semibold' : 'regular'}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" tone="secondary">
          {subtitle}
        </Text>
      ) : null}
    </RowLayout>
  );

  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      label={joinLabels(title, subtitle, value)}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      isDisabled={isDisabled}
    >
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={10}
          trackColor={{ false: colors.switchTrack, true: colors.accent }}
          thumbColor={colors.switchThumb}
        />
      }
    />
  );
}
