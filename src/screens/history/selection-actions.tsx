import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { createThemedStyles, spacing } from '../../components/theme';
import type { Trip } from '../../domain/trip';
import { getSetRidersPath } from '../../hooks/route-paths';
import { useDeleteTrips } from '../../hooks/use-delete-trips';

export function SelectionActions({ trips }: { trips: Trip[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const deleteTrips = useDeleteTrips();
  const isDisabled = trips.length === 0;

  return (
    <View style={styles.bar}>
      <View style={styles.primaryAction}>
        <Button
          label={t('review.setRiders')}
          icon={Users}
          size="small"
          isDisabled={isDisabled}
          onPress={() => router.navigate(getSetRidersPath(trips))}
        />
      </View>
      <Button
        label={t('common.delete')}
        variant="destructive"
        isDisabled={isDisabled}
        onPress={() => deleteTrips(trips)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  primaryAction: { flexGrow: 1 },
}));
