import { useTheme } from './theme';

export type Tint = 'accent' | 'solid' | 'neutral' | 'warning';

/** The fill and content colours of a tile, pill or banner. */
export function useTintColors(tint: Tint): { backgroundColor: string; color: string } {
  const { colors } = useTheme();
  return {
    accent: { backgroundColor: colors.accentMuted, color: colors.accent },
    solid: { backgroundColor: colors.accent, color: colors.onAccent },
    neutral: { backgroundColor: colors.surfaceMuted, color: colors.textSecondary },
    warning: { backgroundColor: colors.warningMuted, color: colors.warning },
  }[tint];
}
