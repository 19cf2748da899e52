import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const REMOVAL_ANIMATION = LayoutAnimation.create(200, 'easeInEaseOut', 'opacity');

/** Returns a function to call directly before the write that removes a visible row of the list. */
export function useRowRemovalAnimation<Item>(listRef: RefObject<FlashListRef<Item> | null>) {
  const isMotionReduced = useReducedMotion();

  return function animateRemoval(): void {
    if (!isMotionReduced) {
      listRef.current?.prepareForLayoutAnimationRender();
      LayoutAnimation.configureNext(REMOVAL_ANIMATION);
    }
  };
}
