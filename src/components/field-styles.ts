import { createThemedStyles, radii, spacing } from './theme';

const BORDER_WIDTH = 1.5;

/** The box that TextField and PickerField share. */
export const useFieldStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: 64,
    paddingHorizontal: spacing.lg - BORDER_WIDTH,
    paddingVertical: 9,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.control,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
