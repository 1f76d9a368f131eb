import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../theme/theme';
import { spacing } from '../../theme/tokens';

interface SheetProps {
  /** Called for a press outside the sheet, and for Android's back button. */
  onDismiss: () => void;
  /** The buttons, which stay visible while `children` scroll. */
  actions: ReactNode;
}

/** A modal panel at the bottom of the screen, within reach of the thumb. It is open while mounted. */
export function Sheet({
  onDismiss,
  actions,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <View style={[styles.scrim, { paddingTop: insets.top }]}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onDismiss}
          style={styles.backdrop}
        />
        <View
          style={[
            styles.sheet,
            { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: {
    flexGrow: 1,
    minHeight: spacing.lg,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.xl },
}));
