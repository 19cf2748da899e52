import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { ConsumptionOptions } from '../../components/consumption-options';
import { FormScreen } from '../../components/form-screen';
import { FuelTypeOptions } from '../../components/fuel-type-options';
import { SectionHeader } from '../../components/section-header';
import { Text } from '../../components/text';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';
import { useSingleSubmit } from '../../hooks/use-single-submit';
import { useUnsavedChangesGuard } from '../../hooks/use-unsaved-changes-guard';
import { useVehicleForm } from '../../hooks/use-vehicle-form';

export function VehicleScreen() {
  const { t } = useTranslation();
  const { settings, nativeUi } = useServices();
  const runAction = useRunAction();
  const { fuelTypeProps, consumptionProps, isDirty, submitForm } = useVehicleForm();
  const allowLeaving = useUnsavedChangesGuard(isDirty);

  const saveVehicle = useSingleSubmit(async () => {
    const vehicle = await submitForm();
    if (vehicle === null) {
      return false;
    }
    return runAction(() => {
      settings.saveVehicle(vehicle);
      nativeUi.playHaptic('success');
      allowLeaving();
      router.back();
    });
  });

  return (
    <FormScreen
      title={t('vehicle.title')}
      footer={<Button label={t('common.save')} onPress={saveVehicle} />}
    >
      <Text tone="secondary">{t('vehicle.scope')}</Text>
      <SectionHeader title={t('vehicle.fuelType')} />
      <FuelTypeOptions {...fuelTypeProps} />
      <SectionHeader title={t('vehicle.consumption')} />
      <ConsumptionOptions {...consumptionProps} />
    </FormScreen>
  );
}
