import { createThemedStyles, radii, spacing } from '../../theme';

/** The frame of an attachment, in the composer and in a bubble. */
export const useFrameStyles = createThemedStyles(({ colors }) => ({
  frame: {
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  ownFrame: { borderColor: colors.surface },
}));
