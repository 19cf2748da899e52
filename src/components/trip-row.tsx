import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';

import type { TripSource } from '../domain/trip';
import { IconTile } from './icon-tile';
import { RowLayout } from './row-layout';
import { Text } from './text';
import { joinLabels, Touchable, type TouchableProps } from './touchable';

export const TRIP_SOURCE_ICONS: Record<TripSource, LucideIcon> = {
  auto: Radar,
  live: Navigation,
  manual: Pencil,
};

interface TripRowProps extends Pick<
  TouchableProps,
  'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  source: TripSource;
  title: string;
  subtitle: string;
  amount: string;
  amountCaption?: string;
  amountTone?: 'default' | 'warning';
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
  onPress: () => void;
}

export function TripRow({
  source,
  title,
  subtitle,
  amount,
  amountCaption,
  amountTone,
  isSelected,
  onPress,
  ...touchableProps
}: TripRowProps) {
  const { t } = useTranslation();
  const isSelectable = isSelected !== undefined;
  const sourceTone = isSelectable ? 'neutral' : 'accent';

  return (
    <Touchable
      {...touchableProps}
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      label={joinLabels(title, subtitle, amount, amountCaption, t(`common.tripSource.${source}`))}
      onPress={() => onPress()}
    >
      <RowLayout
        leading={
          <IconTile
            icon={isSelected ? Check : TRIP_SOURCE_ICONS[source]}
            tone={isSelected ? 'solid' : sourceTone}
          />
        }
        values={
          <>
            <Text weight="semibold" tone={amountTone} isTabular>
              {amount}
            </Text>
            {amountCaption ? (
              <Text variant="caption" tone="secondary" isTabular>
                {amountCaption}
              </Text>
            ) : null}
          </>
        }
      >
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </RowLayout>
    </Touchable>
  );
}
