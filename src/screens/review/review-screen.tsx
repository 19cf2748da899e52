import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Screen, useBottomPadding } from '../../components/screen';
import { Text } from '../../components/text';
import { TextButton } from '../../components/text-button';
import { createThemedStyles, MIN_TARGET_SIZE, spacing } from '../../components/theme';
import type { Trip } from '../../domain/trip';
import { useQuery } from '../../hooks/use-query';
import { useRowRemovalAnimation } from '../../hooks/use-row-removal-animation';
import { useSelectableTripRow } from '../../hooks/use-selectable-trip-row';
import { useServices } from '../../hooks/use-services';
import { useTripPages, VIEWABILITY_CONFIG } from '../../hooks/use-trip-pages';
import { useTripSelection } from '../../hooks/use-trip-selection';
import { ActionBar } from './action-bar';
import { createTripActions } from './create-trip-actions';
import { ReviewCard } from './review-card';
import { useReviewActions } from './use-review-actions';

function EmptyReview() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleCheck}
      title={t('review.empty.title')}
      message={t('review.empty.message')}
    >
      <Button
        label={t('rules.title')}
        variant="secondary"
        onPress={() => router.navigate('/rules')}
      />
    </EmptyState>
  );
}

function ListHeader({ onConfirmAll }: { onConfirmAll?: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const reviewCount = useQuery(useServices().review.getReviewCount);
  return (
    <View style={styles.listHeader}>
      <View style={styles.intro}>
        <Text variant="label" weight="semibold">
          {t('review.tripCount', { count: reviewCount })}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('review.question')}
        </Text>
      </View>
      {onConfirmAll && reviewCount > 1 && (
        <TextButton label={t('review.confirmAll.action')} onPress={onConfirmAll} />
      )}
    </View>
  );
}

export function ReviewScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const { trips, setVisibleIndex } = useTripPages(useServices().review.getReviewPage);
  const selection = useTripSelection();
  const { isActive: isSelecting, selectedTrips } = selection;
  const getRowProps = useSelectableTripRow(selection);
  const listRef = useRef<FlashListRef<Trip>>(null);
  const actions = useReviewActions(useRowRemovalAnimation(listRef));

  if (trips.length === 0) {
    return (
      <Screen title={t('review.title')}>
        <EmptyReview />
      </Screen>
    );
  }
  return (
    <Screen
      title={
        isSelecting
          ? t('history.selection.count', { count: selectedTrips.length })
          : t('review.title')
      }
      headerRight={
        <TextButton
          label={isSelecting ? t('common.done') : t('history.selection.select')}
          onPress={isSelecting ? selection.end : selection.start}
        />
      }
      isScrollable={false}
    >
      <FlashList
        ref={listRef}
        testID="review-list"
        data={trips}
        renderItem={({ item }) => (
          <ReviewCard trip={item} rowProps={getRowProps(item)} actions={actions} />
        )}
        keyExtractor={(trip) => trip.id}
        ListHeaderComponent={
          <ListHeader onConfirmAll={isSelecting ? undefined : actions.confirmAllTrips} />
        }
        contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing.lg }}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems: [first] }) =>
          first && setVisibleIndex(first.index ?? 0)
        }
      />
      {isSelecting && (
        <View style={[styles.selectionBar, { paddingBottom: insets.bottom }]}>
          <ActionBar
            actions={createTripActions(selectedTrips, actions, t)}
            isDisabled={selectedTrips.length === 0}
          />
        </View>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  listHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    marginBottom: spacing.sm,
  },
  intro: { flexGrow: 1, flexShrink: 1 },
  selectionBar: { backgroundColor: colors.surface },
}));
