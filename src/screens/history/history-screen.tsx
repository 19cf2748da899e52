import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { IconButton } from '../../components/icon-button';
import { TabScreen } from '../../components/tab-screen';
import { spacing } from '../../components/theme';
import { useServices } from '../../hooks/use-services';
import { useStartTrip } from '../../hooks/use-start-trip';
import { useTripPages } from '../../hooks/use-trip-pages';
import { useTripSelection, type TripSelection } from '../../hooks/use-trip-selection';
import { HistoryList } from './history-list';
import { SelectionActions } from './selection-actions';

const openTripForm = () => router.navigate('/trip/new');

function EmptyHistory() {
  const { t } = useTranslation();
  const startTrip = useStartTrip();
  return (
    <EmptyState title={t('history.empty.title')} message={t('history.empty.message')}>
      <Button label={t('history.startTrip')} icon={Play} onPress={startTrip} />
      <Button label={t('history.addTrip')} icon={Plus} variant="secondary" onPress={openTripForm} />
    </EmptyState>
  );
}

function HeaderButtons({ selection }: { selection: TripSelection }) {
  const { t } = useTranslation();
  if (selection.isActive) {
    return (
      <IconButton
        label={t('history.selection.end')}
        icon={X}
        variant="muted"
        onPress={selection.end}
      />
    );
  }
  return (
    <View style={styles.headerButtons}>
      <IconButton
        label={t('history.selection.start')}
        icon={ListChecks}
        variant="tinted"
        onPress={selection.start}
      />
      <IconButton
        label={t('history.addTrip')}
        icon={Plus}
        variant="tinted"
        onPress={openTripForm}
      />
    </View>
  );
}

export function HistoryScreen() {
  const { t } = useTranslation();
  const { trips, setVisibleIndex } = useTripPages(useServices().history.getTripPage);
  const selection = useTripSelection();

  if (trips.length === 0) {
    return (
      <TabScreen title={t('shell.tabs.history')}>
        <EmptyHistory />
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title={
        selection.isActive
          ? t('history.selection.count', { count: selection.selectedTrips.length })
          : t('shell.tabs.history')
      }
      trailing={<HeaderButtons selection={selection} />}
      isScrollable={false}
    >
      <HistoryList trips={trips} selection={selection} onVisibleIndexChange={setVisibleIndex} />
      {selection.isActive && <SelectionActions trips={selection.selectedTrips} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ headerButtons: { flexDirection: 'row', gap: spacing.sm } });
