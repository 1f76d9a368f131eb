import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Column } from '../layout/stack.component';
import { Icon, type IconName } from '../ui/icon.component';
import { Text } from '../ui/text.component';
import { Touchable } from '../ui/touchable.component';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress: () => void };
}

export function Banner({
  tone,
  icon,
  title,
  message,
  action,
}: BannerProps): ReactElement {
  const { foreground, background } = TONES[tone];
  const style = [styles.banner, { backgroundColor: useColors()[background] }];
  const content = (
    <>
      <Icon name={icon} color={foreground} />
      <Column isFlexible>
        {title ? (
          <Text variant="caption" weight="bold" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" weight="medium" color={foreground}>
          {message}
        </Text>
      </Column>
    </>
  );
  if (action === undefined) {
    return (
      <View accessible role="alert" aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={[title, message, action.label].filter(Boolean).join(' ')}
      onPress={action.onPress}
      style={style}
    >
      {content}
      <Text variant="caption" weight="bold" color={foreground}>
        {action.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.field,
  },
});
