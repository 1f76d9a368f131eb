import { View } from 'react-native';
import type { MapViewProps } from '../../src/core/interfaces/map-view.interface';

/** Exposes its props on the element with the test id `map`. `fireEvent(map, 'failure')` makes it fail. */
export function FakeMapView(mapProps: MapViewProps) {
  return <View testID="map" {...mapProps} />;
}
