import type { RiderPickerProps } from '../components/rider-picker';
import type { RiderSelection } from '../domain/rider';
import { useQuery } from './use-query';
import { useRunAction } from './use-run-action';
import { useServices } from './use-services';

/** Returns the props for a RiderPicker. */
export function useRiderPicker(
  selection: RiderSelection,
  onChange: (selection: RiderSelection) => void,
): RiderPickerProps {
  const { riders, nativeUi } = useServices();
  const runAction = useRunAction();

  return {
    riders: useQuery(riders.getRiders),
    selection,

    onChange(nextSelection) {
      nativeUi.playHaptic('selection');
      onChange(nextSelection);
    },

    async onAddRider(name) {
      let riderId: string | null = null;
      await runAction(() => {
        riderId = riders.addRider(name);
      });
      return riderId;
    },
  };
}
