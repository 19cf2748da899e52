import { View } from 'react-native';

import { createThemedStyles, radii } from './theme';

interface ProgressBarProps {
  /** 0 to 1. */
  fraction: number;
  /** The accessible name, or null for a bar that repeats adjacent text. */
  label: string | null;
}

export function ProgressBar({ fraction, label }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible={label !== null}
      aria-hidden={label === null}
      role="progressbar"
      aria-label={label ?? undefined}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
