import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { ListCard } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { IconTile } from '../../components/icon-tile';
import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import type { CommuteRule } from '../../domain/commute-rule';
import { getRiderNames, type Rider } from '../../domain/rider';
import { getRulePath } from '../../hooks/route-paths';
import { useFormat } from '../../hooks/use-format';
import { useQuery } from '../../hooks/use-query';
import { useServices } from '../../hooks/use-services';
import { DetectionBanner } from './detection-banner';
import { useRuleFormat } from './use-rule-format';

function RuleRow({ rule, riders }: { rule: CommuteRule; riders: Rider[] }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { formatWeekdays, formatMinuteOfDay } = useRuleFormat();
  const hasRiders = rule.riderIds.length > 0;
  const timeWindow = `${formatMinuteOfDay(rule.startMinute)}–${formatMinuteOfDay(rule.endMinute)}`;
  const distance = t('rules.approximateDistance', { distance: formatDistance(rule.distanceKm) });
  const names = hasRiders ? getRiderNames(riders, rule.riderIds).join(', ') : t('rules.noRiders');

  return (
    <ListRow
      leading={<IconTile icon={CalendarClock} tone={hasRiders ? 'accent' : 'warning'} />}
      title={formatWeekdays(rule.weekdays)}
      subtitle={`${timeWindow} · ${distance}\n${names}`}
      hasChevron
      onPress={() => router.navigate(getRulePath(rule.id))}
    />
  );
}

export function RulesScreen() {
  const { t } = useTranslation();
  const { commuteRules, riders: riderService } = useServices();
  const rules = useQuery(commuteRules.getRules);
  const riders = useQuery(riderService.getRiders);

  return (
    <Screen
      title={t('rules.title')}
      footer={
        <Button label={t('rules.add')} icon={Plus} onPress={() => router.navigate('/rules/new')} />
      }
    >
      <DetectionBanner hasAction />
      {rules.length === 0 ? (
        <EmptyState
          icon={CalendarClock}
          title={t('rules.empty.title')}
          message={t('rules.empty.message')}
        />
      ) : (
        <>
          <Text variant="label" tone="secondary">
            {t('rules.intro')}
          </Text>
          <ListCard>
            {rules.map((rule) => (
              <RuleRow key={rule.id} rule={rule} riders={riders} />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}
