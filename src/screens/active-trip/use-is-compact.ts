import { useWindowDimensions } from 'react-native';

const REGULAR_MINIMUM_HEIGHT = 700;

/** True on a phone so short that the rider stepper stays in view only with smaller figures. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < REGULAR_MINIMUM_HEIGHT;
}
