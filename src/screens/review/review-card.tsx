import Merge from 'lucide-react-native/icons/merge';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { createThemedStyles, radii, spacing } from '../../components/theme';
import { TripRow } from '../../components/trip-row';
import { getGuestCount, getRiderNames, type RiderSelection } from '../../domain/rider';
import type { Trip } from '../../domain/trip';
import { useFormat } from '../../hooks/use-format';
import { useQuery } from '../../hooks/use-query';
import { useServices } from '../../hooks/use-services';
import { ActionBar } from './action-bar';
import { createTripActions } from './create-trip-actions';
import type { ReviewActions } from './use-review-actions';

interface ReviewCardProps {
  trip: Trip;
  rowProps: ComponentProps<typeof TripRow>;
  actions: ReviewActions;
}

/** Only a mounted card queries its suggestions, so their cost is independent of the list's length. */
function Suggestions({ trip, actions }: Omit<ReviewCardProps, 'rowProps'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { review, riders: riderService } = useServices();
  const riders = useQuery(riderService.getRiders);
  const suggestedRiders = useQuery(review.getSuggestedRiders, trip.id);
  const mergeProposal = useQuery(review.getMergeProposal, trip.id);

  function describeRiders(selection: RiderSelection): string {
    const guestCount = getGuestCount(selection);
    const guests = guestCount > 0 ? [t('review.guests', { count: guestCount })] : [];
    return [...getRiderNames(riders, selection.riderIds), ...guests].join(', ');
  }

  if (suggestedRiders === null && mergeProposal === null) {
    return null;
  }
  return (
    <View style={styles.suggestions}>
      {suggestedRiders && (
        <Button
          label={t('review.suggestion', { riders: describeRiders(suggestedRiders) })}
          icon={UserCheck}
          variant="secondary"
          size="small"
          onPress={() => actions.setRiders(trip, suggestedRiders)}
        />
      )}
      {mergeProposal && (
        <Button
          label={t('review.merge.action')}
          icon={Merge}
          variant="secondary"
          size="small"
          onPress={() => actions.mergeTrip(trip, mergeProposal)}
        />
      )}
    </View>
  );
}

export function ReviewCard({ trip, rowProps, actions }: ReviewCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useServices();
  const { formatDayAndTime } = useFormat();
  const isSelecting = rowProps.isSelected !== undefined;

  return (
    <View style={styles.card}>
      <TripRow {...rowProps} title={formatDayAndTime(trip.startedAtMs, clock.getTimeMs())} />
      {!isSelecting && (
        <>
          <Suggestions trip={trip} actions={actions} />
          <ActionBar actions={createTripActions([trip], actions, t)} />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    marginBottom: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  suggestions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
