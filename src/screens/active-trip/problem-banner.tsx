import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/banner';
import { FIX_ACTIONS } from '../../domain/recording-status';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';
import { useStoreValue } from '../../hooks/use-store-value';

export function ProblemBanner() {
  const { t } = useTranslation();
  const { recording } = useServices();
  const runAction = useRunAction();
  const problem = useStoreValue('activeTripProblem');

  if (problem === null) {
    return null;
  }
  return (
    <Banner
      icon={TriangleAlert}
      message={t(`activeTrip.problem.${problem}`)}
      action={{
        label: t(`activeTrip.fix.${FIX_ACTIONS[problem]}`),
        onPress: () => runAction(() => recording.fixProblem(problem), t('shell.actionFailed')),
      }}
    />
  );
}
