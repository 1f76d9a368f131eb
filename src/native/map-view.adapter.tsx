import { useEffect, useState, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';
import useLatestCallback from 'use-latest-callback';
import { buildConfig } from '../config/build-config';
import type { MapViewProps } from '../core/interfaces/map-view.interface';
import type { Coordinates } from '../domain/coordinates';
import { SECOND_MS } from '../domain/duration';
import { MapPin } from '../shared/components/ui/map-pin.component';
import { useScheme } from '../shared/theme/theme';

const LOAD_TIMEOUT_MS = 10 * SECOND_MS;
const MIN_SPAN_DEGREES = 0.015;
/** Keeps the markers clear of the edges and of the ETA label. */
const SPAN_PADDING_FACTOR = 2.4;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function NativeMapView({
  markers,
  onFailure,
}: MapViewProps): ReactElement | null {
  const scheme = useScheme();
  const [isLoaded, setIsLoaded] = useState(false);
  const reportFailure = useLatestCallback(onFailure);
  const isGoogleMap = Platform.OS === 'android';
  // Without a key, mounting a Google map crashes the process.
  const isKeyMissing = isGoogleMap && !buildConfig.googleMapsAndroidApiKey;

  useEffect(() => {
    if (isKeyMissing) {
      reportFailure();
    } else if (!isLoaded) {
      // The library has no error event.
      return startForegroundTimeout(reportFailure);
    }
  }, [isKeyMissing, isLoaded, reportFailure]);

  if (isKeyMissing) {
    return null;
  }
  const markLoaded = (): void => setIsLoaded(true);
  return (
    <View style={styles.container}>
      <MapView
        // Android reads `userInterfaceStyle` only when it creates the map.
        key={scheme}
        userInterfaceStyle={scheme}
        region={getRegion(markers)}
        showsTraffic
        toolbarEnabled={false}
        // Apple Maps never emits `onMapLoaded`; a Google map is "ready" even without tiles.
        onMapLoaded={markLoaded}
        onMapReady={isGoogleMap ? undefined : markLoaded}
        style={StyleSheet.absoluteFill}
      >
        {markers.map(marker => (
          <Marker
            key={marker.kind}
            coordinate={{ latitude: marker.lat, longitude: marker.lng }}
            anchor={CENTER_ANCHOR}
          >
            <MapPin marker={marker} />
          </Marker>
        ))}
      </MapView>
    </View>
  );
}

/** Calls `onTimeout` after `LOAD_TIMEOUT_MS` of uninterrupted foreground time. Returns the function that cancels it. */
function startForegroundTimeout(onTimeout: () => void): () => void {
  let timer = setTimeout(onTimeout, LOAD_TIMEOUT_MS);
  const subscription = AppState.addEventListener('change', state => {
    clearTimeout(timer);
    if (state === 'active') {
      timer = setTimeout(onTimeout, LOAD_TIMEOUT_MS);
    }
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

function getRegion(points: readonly Coordinates[]): Region {
  const latitudes = getPaddedRange(points.map(point => point.lat));
  const longitudes = getPaddedRange(points.map(point => point.lng));
  return {
    latitude: latitudes.center,
    longitude: longitudes.center,
    latitudeDelta: latitudes.span,
    longitudeDelta: longitudes.span,
  };
}

function getPaddedRange(degrees: number[]): { center: number; span: number } {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  const span = Math.max((max - min) * SPAN_PADDING_FACTOR, MIN_SPAN_DEGREES);
  // MapKit throws for a latitude span above 180 degrees.
  return { center: (min + max) / 2, span: Math.min(span, 90) };
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'none' },
});
