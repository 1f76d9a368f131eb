import { createStyleHook } from '../../../../shared/theme/theme';
import { spacing } from '../../../../shared/theme/tokens';

export const useSignInStyles = createStyleHook(colors => ({
  statusBarBackground: { backgroundColor: colors.brandSurface },
  content: { flexGrow: 1 },
  form: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.xl,
    paddingBottom: spacing.sm,
  },
  registrationNote: {
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
  },
}));
