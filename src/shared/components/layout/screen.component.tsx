import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../theme/theme';
import { sizes, spacing } from '../../theme/tokens';

/** Keeps a focused field and its error clear of a `ScreenFooter` that sits on the keyboard. */
const KEYBOARD_CLEARANCE =
  sizes.primaryAction + 2 * spacing.md + sizes.touchTarget;

/** The root of a screen. Its children are an `AppBar`, the content and, optionally, a `ScreenFooter`. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().screen}>{children}</View>;
}

interface ContentOptions {
  /** True when no footer or tab bar lies under the content, which must then clear the home indicator. */
  reachesBottomEdge?: boolean;
}

/** Returns the `contentContainerStyle` of a screen's scroll view or list. */
export function useContentStyle({
  reachesBottomEdge,
}: ContentOptions = {}): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.lg + (reachesBottomEdge ? insets.bottom : 0),
  };
}

export function ScreenContent({
  children,
  ref,
  ...contentOptions
}: PropsWithChildren<
  ContentOptions & { ref?: Ref<KeyboardAwareScrollViewRef> }
>): ReactElement {
  const contentStyle = useContentStyle(contentOptions);
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={scrollStyles.container}
    >
      <View style={contentStyle}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

/** Holds the screen's fixed actions above the home indicator, or above the keyboard while it is open. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.md }}>
      <View style={[styles.footer, { paddingBottom }]}>{children}</View>
    </KeyboardStickyView>
  );
}

const scrollStyles = StyleSheet.create({ container: { flexGrow: 1 } });

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
