import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MapMarker } from '../../../core/interfaces/map-view.interface';
import { createStyleHook } from '../../theme/theme';
import { radii } from '../../theme/tokens';
import { Text } from './text.component';

export const MAP_PIN_DIAMETER = 34;

/** The image of a map marker, to be centred on its coordinates. */
export function MapPin({ marker }: { marker: MapMarker }): ReactElement {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.frame}>
      {marker.kind === 'driver' && <View style={styles.halo} />}
      <View style={[styles.pin, styles[marker.kind]]}>
        {marker.label !== undefined && (
          <Text
            variant={marker.kind === 'destination' ? 'caption' : 'small'}
            weight="bold"
            color="onBrand"
            allowFontScaling={false}
          >
            {marker.label}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    width: MAP_PIN_DIAMETER,
    height: MAP_PIN_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    opacity: 0.2,
  },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
    borderColor: colors.onBrand,
    borderRadius: radii.round,
  },
  destination: {
    width: '100%',
    height: '100%',
    backgroundColor: colors.brandSurface,
  },
  'previous-stop': {
    width: 26,
    height: 26,
    backgroundColor: colors.inkSecondary,
  },
  driver: { width: 18, height: 18, backgroundColor: colors.primary },
}));
