import { router } from 'expo-router';
import { useFormik } from 'formik';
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
import { useRiderPicker } from '../../hooks/use-rider-picker';
import { useSingleSubmit } from '../../hooks/use-single-submit';
import { useUnsavedChangesGuard } from '../../hooks/use-unsaved-changes-guard';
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
  const { saveRule, deleteRule } = useRuleActions();
  const { values, touched, dirty, submitCount, setFieldValue, setFieldTouched, submitForm } =
    useFormik({
      initialValues,
      validate: validateRuleForm,
      onSubmit: (validValues): Promise<void> =>
        closeAfter(() => saveRule(toRuleInput(validValues), ruleId)),
    });
  const allowLeaving = useUnsavedChangesGuard(dirty);
  const closeAfter = useSingleSubmit(async (action: () => Promise<boolean>) => {
    const hasSucceeded = await action();
    if (hasSucceeded) {
      allowLeaving();
      router.back();
    }
    return hasSucceeded;
  });
  const pickerProps = useRiderPicker(
    { riderIds: values.riderIds, riderCount: getMinimumRiderCount(values.riderIds) },
    ({ riderIds }) => setFieldValue('riderIds', riderIds),
  );
  const toleranceHint = useToleranceHint(values.distance);
  const errors = validateRuleForm(values);
  const hasSubmitted = submitCount > 0;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const distanceFieldRef = useRef<TextFieldHandle>(null);

  /** On a small screen, the first invalid field may be out of view. */
  function submitAndRevealError() {
    if (errors.riderIds || errors.weekdays) {
      scrollRef.current?.scrollTo({ y: 0 });
    } else if (errors.distance) {
      distanceFieldRef.current?.focus();
    }
    void submitForm();
  }

  return (
    <FormScreen
      title={ruleId === undefined ? t('rules.editor.newTitle') : t('rules.editor.editTitle')}
      footer={<Button label={t('rules.editor.save')} onPress={submitAndRevealError} />}
      scrollRef={scrollRef}
    >
      <SectionHeader title={t('rules.editor.riders')} />
      <View>
        <RiderPicker {...pickerProps} hasStepper={false} />
        <FieldMessage error={hasSubmitted && errors.riderIds ? t(errors.riderIds) : undefined} />
      </View>
      <SectionHeader title={t('rules.editor.trips')} />
      <WeekdayPicker
        weekdays={values.weekdays}
        onChange={(weekdays) => setFieldValue('weekdays', weekdays)}
        error={errors.weekdays && t(errors.weekdays)}
      />
      <Columns>
        <TimeField
          label={t('rules.editor.startTime')}
          minuteOfDay={values.startMinute}
          onChange={(minuteOfDay) => setFieldValue('startMinute', minuteOfDay)}
        />
        <TimeField
          label={t('rules.editor.endTime')}
          minuteOfDay={values.endMinute}
          onChange={(minuteOfDay) => setFieldValue('endMinute', minuteOfDay)}
          error={errors.endMinute && t(errors.endMinute)}
          hint={values.endMinute < values.startMinute ? t('rules.editor.nextDay') : undefined}
        />
      </Columns>
      <TextField
        ref={distanceFieldRef}
        label={t('rules.editor.distance')}
        value={values.distance}
        onChangeText={(text) => setFieldValue('distance', text)}
        onBlur={() => setFieldTouched('distance')}
        isDecimal
        placeholder="0"
        unit="km"
        error={touched.distance && errors.distance ? t(errors.distance) : undefined}
        hint={toleranceHint}
      />
      <DetectionBanner />
      {ruleId !== undefined && (
        <Button
          label={t('rules.editor.delete')}
          variant="destructive"
          onPress={() => closeAfter(() => deleteRule(ruleId))}
        />
      )}
    </FormScreen>
  );
}
