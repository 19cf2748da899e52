import type { RiderPickerProps } from '../components/rider-picker';
import type { RiderSelection } from '../domain/rider';
import { useQuery } from './use-query';
import { useServices } from './use-services';

/** Returns the props for a RiderPicker without name entry. A form takes `useRiderForm`. */
export function useRiderPicker(
  selection: RiderSelection,
  onChange: (selection: RiderSelection) => void,
): RiderPickerProps {
  const { riders, nativeUi } = useServices();

  return {
    riders: useQuery(riders.getRiders),
    selection,
    onChange(nextSelection) {
      nativeUi.playHaptic('selection');
      onChange(nextSelection);
    },
  };
}
