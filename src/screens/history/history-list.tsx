import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { isSameYear } from 'date-fns/isSameYear';
import { useScrollToTop } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../components/theme';
import type { Trip } from '../../domain/trip';
import { useDeleteTrips } from '../../hooks/use-delete-trips';
import { useFormat } from '../../hooks/use-format';
import { useNow } from '../../hooks/use-now';
import { useRowRemovalAnimation } from '../../hooks/use-row-removal-animation';
import { useSelectableTripRow } from '../../hooks/use-selectable-trip-row';
import { VIEWABILITY_CONFIG } from '../../hooks/use-trip-pages';
import type { TripSelection } from '../../hooks/use-trip-selection';
import { createHistoryItems, type HistoryItem } from './history-items';
import { HistoryRow } from './history-row';
import { MonthChart } from './month-chart';
import { MonthHeader } from './month-header';

interface HistoryListProps {
  trips: Trip[];
  selection: TripSelection;
  /** Receives the index of the first visible trip. */
  onVisibleIndexChange: (tripIndex: number) => void;
}

export function HistoryList({ trips, selection, onVisibleIndexChange }: HistoryListProps) {
  const nowMs = useNow();
  const { formatDate } = useFormat();
  const getRowProps = useSelectableTripRow(selection);
  const deleteTrips = useDeleteTrips();
  const items = useMemo(() => createHistoryItems(trips), [trips]);
  const [openTripId, setOpenTripId] = useState<string | null>(null);
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const animateRemoval = useRowRemovalAnimation(listRef);
  useScrollToTop(listRef);

  if (selection.isActive && openTripId !== null) {
    setOpenTripId(null);
  }

  function changeOpenRow(tripId: string, isOpen: boolean) {
    // A row reports its closing after the next one has opened.
    setOpenTripId((openId) => (isOpen ? tripId : openId === tripId ? null : openId));
  }

  function deleteTrip(trip: Trip) {
    setOpenTripId(null);
    animateRemoval();
    void deleteTrips([trip]);
  }

  function getHistoryRowProps(trip: Trip) {
    const rowProps = getRowProps(trip);
    // The month header names the year, which leaves the row room for the weekday.
    const title = isSameYear(trip.startedAtMs, nowMs)
      ? rowProps.title
      : formatDate(trip.startedAtMs, 'weekdayDayMonth');

    // While a row is open, a tap only closes it. The open row detects its own tap.
    function onPress() {
      if (openTripId === null) {
        rowProps.onPress();
      } else if (openTripId !== trip.id) {
        setOpenTripId(null);
      }
    }

    return { ...rowProps, title, onPress };
  }

  function renderItem({ item }: { item: HistoryItem }) {
    if (item.type === 'month') {
      return <MonthHeader monthStartMs={item.monthStartMs} nowMs={nowMs} />;
    }
    const { trip } = item;
    return (
      <HistoryRow
        item={item}
        rowProps={getHistoryRowProps(trip)}
        isOpen={trip.id === openTripId}
        onOpenChange={(isOpen) => changeOpenRow(trip.id, isOpen)}
        onSelect={() => selection.toggleTrip(trip)}
        onDelete={() => deleteTrip(trip)}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID="history-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={<MonthChart nowMs={nowMs} />}
      contentContainerStyle={styles.content}
      // At the top, a new or restored trip comes into view instead of staying above it.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing.lg }}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems: [first] }) =>
        first && onVisibleIndexChange(first.item.tripIndex)
      }
      onScrollBeginDrag={() => setOpenTripId(null)}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xxl },
});
