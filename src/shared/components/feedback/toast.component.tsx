import type { ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { SECOND_MS } from '../../../domain/duration';
import { createStyleHook } from '../../theme/theme';
import { MOTION_DURATION_MS, radii, sizes, spacing } from '../../theme/tokens';
import { Icon } from '../ui/icon.component';
import { Text } from '../ui/text.component';
import { Touchable } from '../ui/touchable.component';

const SHORT_VISIBILITY_MS = 3 * SECOND_MS;
const LONG_VISIBILITY_MS = 6 * SECOND_MS;

/** Clears the app bar. */
const TOP_OFFSET = sizes.primaryAction + spacing.sm;

/** Clears the tab bar, or a screen's fixed action. */
const BOTTOM_OFFSET = sizes.primaryAction + spacing.xxl;

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastOptions {
  /** Makes the toast a notice. It arrives unasked, so it appears at the top, away from the thumb. */
  title?: string;
  action?: ToastAction;
}

type ToastParams = ToastConfigParams<ToastOptions>;

let latestToastId = 0;

/** Returns the function that hides this toast, unless another has replaced it. */
export function showToast(message: string, options?: ToastOptions): () => void {
  presentToast(
    'info',
    message,
    options ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS,
    options,
  );
  const toastId = latestToastId;
  return () => {
    if (toastId === latestToastId) {
      hideToast();
    }
  };
}

export function showErrorToast(message: string): void {
  presentToast('error', message, LONG_VISIBILITY_MS);
}

export function hideToast(): void {
  Toast.hide();
}

function presentToast(
  type: 'info' | 'error',
  message: string,
  visibilityTime: number,
  options: ToastOptions = {},
): void {
  latestToastId += 1;
  Toast.show({
    type,
    text1: message,
    visibilityTime,
    // On Android the library leaves a bottom toast under the keyboard.
    position: options.title || Keyboard.isVisible() ? 'top' : 'bottom',
    props: options,
  });
  AccessibilityInfo.announceForAccessibility(
    options.title ? `${options.title}. ${message}` : message,
  );
}

const toastConfig: ToastConfig = {
  info: (params: ToastParams) => <ToastBody {...params} />,
  error: (params: ToastParams) => <ToastBody {...params} />,
};

/** Mounted once, after the navigator. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  return (
    <Toast
      config={toastConfig}
      type="info"
      topOffset={insets.top + TOP_OFFSET}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

function ToastBody({
  type,
  text1,
  isVisible,
  props: { title, action },
}: ToastParams): ReactElement | null {
  const styles = useStyles();
  if (!isVisible) {
    return null;
  }
  return (
    <View style={[styles.toast, !action && styles.raised]}>
      {type === 'error' && <Icon name="alert-circle" color="accent" />}
      <View style={styles.message}>
        {title ? (
          <Text weight="bold" color="onBrand">
            {title}
          </Text>
        ) : null}
        <Text
          variant={title ? 'caption' : 'body'}
          weight="medium"
          color="onBrand"
        >
          {text1}
        </Text>
      </View>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text weight="bold" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.brandSurfaceRaised,
    borderRadius: radii.button,
    backgroundColor: colors.brandSurface,
  },
  // Also clears the milestone steps and quick replies. Undo appears over a list, and stays low.
  raised: { marginBottom: sizes.primaryAction },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
}));
