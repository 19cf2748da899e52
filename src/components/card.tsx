import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './divider';
import { createThemedStyles, HeroTheme, radii, spacing } from './theme';

interface CardProps {
  children: ReactNode;
  /** The vertical distance between children. */
  gap?: number;
}

export function Card({ children, gap = spacing.sm }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, { gap }]}>{children}</View>;
}

/** Holds a screen's main figure. Its children get the hero theme. */
export function HeroCard({ children, gap = spacing.xs }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.hero, { gap }]}>
      <HeroTheme>{children}</HeroTheme>
    </View>
  );
}

/** Holds rows, which bring their own padding, and draws a divider between them. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.list}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
  hero: { padding: spacing.xl, borderRadius: radii.hero, backgroundColor: colors.hero },
  list: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
}));
