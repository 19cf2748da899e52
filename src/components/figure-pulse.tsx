import { useEffect, useRef, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const PEAK_SCALE = 1.08;

interface FigurePulseProps {
  /** Each change after the first render starts one pulse. */
  trigger: number;
  children: ReactNode;
}

/** Marks a figure that a tap has changed. Reanimated skips the animation with reduced motion. */
export function FigurePulse({ trigger, children }: FigurePulseProps) {
  const scale = useSharedValue(1);
  const previousTriggerRef = useRef(trigger);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (previousTriggerRef.current !== trigger) {
      previousTriggerRef.current = trigger;
      scale.set(
        withSequence(withTiming(PEAK_SCALE, { duration: 80 }), withTiming(1, { duration: 160 })),
      );
    }
  }, [trigger, scale]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
