import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { ScreenFooter } from '../../../shared/components/layout/screen.component';
import { Column, Row } from '../../../shared/components/layout/stack.component';
import { Touchable } from '../../../shared/components/ui/touchable.component';
import type { Action } from '../../../shared/hooks/use-action.hook';
import { createStyleHook, useColors } from '../../../shared/theme/theme';
import { radii, spacing } from '../../../shared/theme/tokens';

const SHUTTER_DIAMETER = 76;

interface ShutterBarProps {
  capture: Action;
  isDisabled: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ShutterBar({
  capture,
  isDisabled,
  leading,
  trailing,
}: ShutterBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <ScreenFooter>
      <Row gap="sm">
        <Column align="flex-start" isFlexible>
          {leading}
        </Column>
        <Touchable
          aria-label="Shutter"
          aria-busy={capture.isRunning}
          disabled={isDisabled}
          onPress={capture.run}
          style={styles.ring}
        >
          <View style={styles.disc}>
            {capture.isRunning && (
              <ActivityIndicator color={colors.ink} aria-hidden />
            )}
          </View>
        </Touchable>
        <Column align="flex-end" isFlexible>
          {trailing}
        </Column>
      </Row>
    </ScreenFooter>
  );
}

const useStyles = createStyleHook(colors => ({
  ring: {
    width: SHUTTER_DIAMETER,
    height: SHUTTER_DIAMETER,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.paper,
    borderRadius: radii.round,
  },
  disc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.paper,
  },
}));
