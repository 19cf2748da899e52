import { fireEvent, screen } from 'expo-router/testing-library';

/** A trip's row is the only button whose name contains a distance. */
export const queryTripRows = () => screen.queryAllByRole('button', { name: /\skm/ });

/** Jest has no layout to swipe in, so this reports the swipe's outcome as Swipeable does. */
export async function swipeRowOpen(name: RegExp) {
  await fireEvent(screen.getByRole('button', { name }), 'swipeableWillOpen', 'left');
}

/** FlashList's Jest set-up makes every item 100 pt high and the viewport 900 pt. */
export async function scrollList(testId: string, offsetY: number) {
  await fireEvent.scroll(screen.getByTestId(testId), {
    nativeEvent: {
      contentOffset: { x: 0, y: offsetY },
      contentSize: { width: 400, height: offsetY + 900 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}

/**
 * Swipes the row open and activates its Delete button. Under the Reanimated mock the button stays
 * untouchable, so this sends the click that a screen reader sends.
 */
export async function swipeAndDelete(name: RegExp) {
  await swipeRowOpen(name);
  await fireEvent(screen.getByRole('button', { name: 'Delete' }), 'click');
}
