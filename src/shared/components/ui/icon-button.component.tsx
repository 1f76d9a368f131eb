import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/colors';
import { sizes } from '../../theme/tokens';
import { Icon, IconCircle, type IconName } from './icon.component';
import { Touchable } from './touchable.component';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Draws the icon in a tinted circle. */
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      {tone ? (
        <IconCircle name={icon} tone={tone} />
      ) : (
        <Icon name={icon} size={24} color="textPrimary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
