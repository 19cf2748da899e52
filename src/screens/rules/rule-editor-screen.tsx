import { router, useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '../../components/message-screen';
import type { CommuteRuleInput } from '../../domain/commute-rule';
import { EMPTY_RULE_FORM, type RuleFormValues } from '../../domain/commute-rule-form';
import { useFormat } from '../../hooks/use-format';
import { useServices } from '../../hooks/use-services';
import { RuleForm } from './rule-form';

const NEW_RULE_ID = 'new';

/** Edits the rule `id`. At /rules/new it adds one, prefilled from the trip `tripId` if given. */
export function RuleEditorScreen() {
  const { t } = useTranslation();
  const { id, tripId } = useLocalSearchParams<{ id: string; tripId?: string }>();
  const { commuteRules } = useServices();
  const { formatDecimal } = useFormat();

  function toFormValues(rule: CommuteRuleInput): RuleFormValues {
    const { weekdays, startMinute, endMinute, riderIds, distanceKm } = rule;
    return {
      weekdays,
      startMinute,
      endMinute,
      riderIds,
      distance: formatDecimal(distanceKm, 0, 2),
    };
  }

  // Read once, so that the form stays on screen while it closes after a deletion.
  const [initialValues] = useState(() => {
    if (id !== NEW_RULE_ID) {
      const rule = commuteRules.getRule(id);
      return rule && toFormValues(rule);
    }
    const draft = tripId === undefined ? null : commuteRules.getRuleDraft(tripId);
    return draft ? toFormValues(draft) : EMPTY_RULE_FORM;
  });

  if (initialValues === null) {
    return (
      <MessageScreen
        icon={CalendarClock}
        title={t('rules.missing.title')}
        message={t('rules.missing.message')}
        action={{ label: t('common.close'), onPress: () => router.back() }}
      />
    );
  }
  return <RuleForm initialValues={initialValues} ruleId={id === NEW_RULE_ID ? undefined : id} />;
}
