import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/text';
import {
  createThemedStyles,
  radii,
  spacing,
  useHasLargeText,
  useIsShortWindow,
} from '../../components/theme';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/durations';
import type { Trip } from '../../domain/trip';
import { useFormat } from '../../hooks/use-format';
import { useLiveFigures } from '../../hooks/use-live-figures';
import { useNow } from '../../hooks/use-now';

function FigureTile({ label, value, unit }: { label: string; value: string; unit: string }) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <View
      accessible
      style={[
        styles.tile,
        !useHasLargeText() && styles.tileInRow,
        isShortWindow && styles.compactTile,
      ]}
    >
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <View style={styles.figure}>
        <Text variant={isShortWindow ? 'amount' : 'figure'} isTabular>
          {value}
        </Text>
        <Text variant={isShortWindow ? 'caption' : 'body'} tone="secondary">
          {unit}
        </Text>
      </View>
    </View>
  );
}

function DistanceTile({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { distanceKm } = useLiveFigures(trip);
  // Four digits and a decimal do not fit beside the unit.
  const value = useFormat().formatDecimal(distanceKm, distanceKm < 1000 ? 1 : 0);
  return <FigureTile label={t('activeTrip.distance')} value={value} unit="km" />;
}

/** "38:12" in minutes and seconds, and from one hour "1:05" in hours and minutes. */
function TimeTile({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  // The clock can be set back during a trip.
  const elapsedMs = Math.max(0, useNow(SECOND_MS) - useLiveFigures(trip).startedAtMs);
  const isInHours = elapsedMs >= HOUR_MS;
  const stepCount = Math.floor(elapsedMs / (isInHours ? MINUTE_MS : SECOND_MS));

  return (
    <FigureTile
      label={t('activeTrip.time')}
      value={`${Math.floor(stepCount / 60)}:${String(stepCount % 60).padStart(2, '0')}`}
      unit={t(isInHours ? 'activeTrip.unit.hours' : 'activeTrip.unit.minutes')}
    />
  );
}

export function LiveTiles({ trip }: { trip: Trip }) {
  const styles = useStyles();
  return (
    <View style={[styles.tiles, !useHasLargeText() && styles.tilesInRow]}>
      <DistanceTile trip={trip} />
      <TimeTile trip={trip} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { gap: spacing.md },
  tilesInRow: { flexDirection: 'row' },
  tileInRow: { flex: 1 },
  tile: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
  compactTile: { paddingVertical: spacing.sm },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
}));
