import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import type { MapViewProps } from '../../src/core/interfaces/map-view.interface';
import {
  MAP_PIN_DIAMETER,
  MapPin,
} from '../../src/shared/components/ui/map-pin.component';
import { useScheme } from '../../src/shared/theme/theme';

const PALETTES = {
  light: {
    land: '#E9EDF0',
    block: '#DFE4E9',
    park: '#CFE6CB',
    water: '#BBDAF2',
    road: '#FFFFFF',
  },
  dark: {
    land: '#1A2737',
    block: '#202F42',
    park: '#18362C',
    water: '#0F2C49',
    road: '#33465D',
  },
};
const TRAFFIC_COLORS = {
  clear: '#2FB170',
  slow: '#F2A119',
  queuing: '#E5484D',
};

const PARKS =
  'M0 0H84L76 44L0 60Z M214 104L282 98L292 160H204Z M318 0H360V20L322 30Z';
const BLOCKS =
  'M104 54L140 48L145 70L106 78Z M166 12L214 6L212 34L170 40Z M304 76L340 70L344 88L307 92Z M112 128L152 120L156 146L114 152Z M236 8H268L270 26L234 31Z';
const RIVER = 'M-10 84C40 66 60 96 92 104S150 96 172 124S184 160 196 172';
const STREETS =
  'M0 66L360 14 M0 144L200 98L360 94 M88 0L102 160 M146 0L168 160 M226 0L196 160 M276 0L300 160 M30 62L44 160 M312 0L356 160 M100 160L360 126 M156 66L290 88';
const MAIN_ROAD =
  'M-10 126C40 122 48 118 72 112S140 88 180 78S250 70 288 56S340 36 370 28';

/** An invented town with a traffic layer. The markers sit at fixed points on its main road. */
export function FakeMapView({ markers }: MapViewProps): ReactElement {
  const palette = PALETTES[useScheme()];
  return (
    <View style={styles.map}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 160"
        preserveAspectRatio="none"
      >
        <Rect width={360} height={160} fill={palette.land} />
        <Path d={PARKS} fill={palette.park} />
        <Path d={BLOCKS} fill={palette.block} />
        <G fill="none">
          <Path d={RIVER} stroke={palette.water} strokeWidth={9} />
          <Path d={STREETS} stroke={palette.road} strokeWidth={2.5} />
          <Path d={MAIN_ROAD} stroke={palette.road} strokeWidth={9} />
          <G strokeWidth={3.5}>
            <Path d={MAIN_ROAD} stroke={TRAFFIC_COLORS.clear} />
            <Path
              d={MAIN_ROAD}
              stroke={TRAFFIC_COLORS.slow}
              strokeDasharray="0 160 84 400"
            />
            <Path
              d={MAIN_ROAD}
              stroke={TRAFFIC_COLORS.queuing}
              strokeDasharray="0 200 24 400"
            />
          </G>
        </G>
      </Svg>
      {markers.map(marker => (
        <View
          key={marker.kind}
          style={[
            styles.marker,
            marker.kind === 'destination' ? styles.destination : styles.origin,
          ]}
        >
          <MapPin marker={marker} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  marker: { position: 'absolute', margin: -MAP_PIN_DIAMETER / 2 },
  origin: { left: '20%', top: '70%' },
  destination: { left: '80%', top: '35%' },
});
