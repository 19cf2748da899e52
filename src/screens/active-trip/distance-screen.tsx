import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { FormScreen } from '../../components/form-screen';
import { TextField } from '../../components/text-field';
import { useNumberForm } from '../../hooks/use-number-form';
import { useServices } from '../../hooks/use-services';

/** Ends a trip that was stopped at 0 km. Active trip, below it, then opens the trip. */
export function DistanceScreen() {
  const { t } = useTranslation();
  const { recording } = useServices();
  const { fieldProps, submit } = useNumberForm('distance', '', recording.stopTripWithDistance);

  return (
    <FormScreen
      title={t('activeTrip.distanceForm.title')}
      footer={<Button label={t('activeTrip.distanceForm.save')} onPress={submit} />}
    >
      <TextField
        {...fieldProps}
        label={t('activeTrip.distance')}
        placeholder="0"
        unit="km"
        hint={t('activeTrip.distanceForm.hint')}
      />
    </FormScreen>
  );
}
