import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '../../components/button';
import { Columns } from '../../components/columns';
import { FieldMessage } from '../../components/field-message';
import { FormScreen } from '../../components/form-screen';
import { RiderPicker } from '../../components/rider-picker';
import { SectionHeader } from '../../components/section-header';
import { TextField, type TextFieldHandle } from '../../components/text-field';
import { getDistanceToleranceKm } from '../../domain/commute-rule';
import { toRuleInput, validateRuleForm, type RuleFormValues } from '../../domain/commute-rule-form';
import { parseNumberInput } from '../../domain/number-input';
import { getMinimumRiderCount } from '../../domain/rider';
import { useFormat } from '../../hooks/use-format';
import { useRiderForm } from '../../hooks/use-rider-form';
import { useServices } from '../../hooks/use-services';
import { useSingleSubmit } from '../../hooks/use-single-submit';
import { DetectionBanner } from './detection-banner';
import { TimeField } from './time-field';
import { useRuleActions } from './use-rule-actions';
import { WeekdayPicker } from './weekday-picker';

interface RuleFormProps {
  initialValues: RuleFormValues;
  /** Undefined for a new rule. */
  ruleId?: string;
}

function useToleranceHint(distanceText: string): string {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { value: distanceKm } = parseNumberInput('distance', distanceText);
  if (distanceKm === null) {
    return t('rules.editor.toleranceHint');
  }
  const toleranceKm = getDistanceToleranceKm(distanceKm);
  return t('rules.editor.tolerance', {
    minimum: formatDistance(Math.max(distanceKm - toleranceKm, 0)),
    maximum: formatDistance(distanceKm + toleranceKm),
  });
}

export function RuleForm({ initialValues, ruleId }: RuleFormProps) {
  const { t } = useTranslation();
  const { commuteRules } = useServices();
  const { offerRuleForUnreviewedTrips, deleteRule } = useRuleActions();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const distanceFieldRef = useRef<TextFieldHandle>(null);

  const form = useRiderForm({
    initialValues: {
      ...initialValues,
      riderCount: getMinimumRiderCount(initialValues.riderIds),
      newRiderName: '',
    },
    validate(values) {
      const errors = validateRuleForm(values);
      return values.newRiderName.trim() === '' ? errors : { ...errors, riderIds: null };
    },
    onInvalid(errors) {
      if (errors.riderIds || errors.weekdays) {
        scrollRef.current?.scrollTo({ y: 0 });
      } else if (errors.distance) {
        distanceFieldRef.current?.focus();
      }
    },
    onSave: ({ weekdays, startMinute, endMinute, distance, riderIds }) =>
      commuteRules.saveRule(
        toRuleInput({ weekdays, startMinute, endMinute, distance, riderIds }),
        ruleId,
      ),
    async onSaved(savedId) {
      await offerRuleForUnreviewedTrips(savedId);
      router.back();
    },
  });
  const { values, changeValues, getError } = form;
  const toleranceHint = useToleranceHint(values.distance);

  const deleteAndClose = useSingleSubmit(async (id: string) => {
    const isDeleted = await deleteRule(id);
    if (isDeleted) {
      form.allowLeaving();
      router.back();
    }
    return isDeleted;
  });

  return (
    <FormScreen
      title={ruleId === undefined ? t('rules.editor.newTitle') : t('rules.editor.editTitle')}
      footer={<Button label={t('rules.editor.save')} onPress={form.submit} />}
      scrollRef={scrollRef}
    >
      <SectionHeader title={t('rules.editor.riders')} />
      <View>
        <RiderPicker {...form.pickerProps} hasStepper={false} />
        <FieldMessage error={getError('riderIds')} />
      </View>
      <SectionHeader title={t('rules.editor.trips')} />
      <WeekdayPicker
        weekdays={values.weekdays}
        onChange={(weekdays) => changeValues({ weekdays })}
        error={getError('weekdays')}
      />
      <Columns>
        <TimeField
          label={t('rules.editor.startTime')}
          minuteOfDay={values.startMinute}
          onChange={(startMinute) => changeValues({ startMinute })}
        />
        <TimeField
          label={t('rules.editor.endTime')}
          minuteOfDay={values.endMinute}
          onChange={(endMinute) => changeValues({ endMinute })}
          error={getError('endMinute')}
          hint={values.endMinute < values.startMinute ? t('rules.editor.nextDay') : undefined}
        />
      </Columns>
      <TextField
        ref={distanceFieldRef}
        label={t('rules.editor.distance')}
        {...form.getFieldProps('distance')}
        isDecimal
        placeholder="0"
        unit="km"
        hint={toleranceHint}
      />
      <DetectionBanner />
      {ruleId !== undefined && (
        <Button
          label={t('rules.editor.delete')}
          variant="destructive"
          onPress={() => deleteAndClose(ruleId)}
        />
      )}
    </FormScreen>
  );
}
