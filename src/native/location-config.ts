import { Platform } from 'react-native';
import {
  DesiredAccuracy,
  LocationFilterPolicy,
  PersistMode,
  type Config,
} from 'react-native-background-geolocation';
import { FIX_INTERVAL_MS } from '../domain/location-fix';

const IOS_DISTANCE_FILTER_M = 100;

/** The library prompts for `locationAuthorizationRequest` by itself whenever it needs a position. */
export function createLocationConfig(
  locationAuthorizationRequest: 'Always' | 'WhenInUse',
): Config {
  return {
    geolocation: {
      locationAuthorizationRequest,
      disableLocationAuthorizationAlert: true,
      desiredAccuracy: DesiredAccuracy.High,
      disableElasticity: true,
      // The default policy drops positions that are less accurate than 100 m.
      filter: { policy: LocationFilterPolicy.PassThrough },
      ...(Platform.OS === 'ios'
        ? {
            distanceFilter: IOS_DISTANCE_FILTER_M,
            pausesLocationUpdatesAutomatically: false,
            showsBackgroundLocationIndicator: true,
          }
        : {
            // Android ignores the interval unless the distance filter is 0.
            distanceFilter: 0,
            locationUpdateInterval: FIX_INTERVAL_MS,
            fastestLocationUpdateInterval: FIX_INTERVAL_MS,
            allowIdenticalLocations: true,
          }),
    },
    activity: {
      disableStopDetection: true,
      disableMotionActivityUpdates: true,
    },
    app: {
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
      notification: {
        title: 'Tracking is on',
        text: 'The company can see your location.',
        channelName: 'Tracking',
        smallIcon: 'drawable/ic_notification',
      },
      backgroundPermissionRationale: {
        title: 'Allow location all the time?',
        message:
          'Milepost needs your location to keep you on the company map, even when the app is closed or not in use.',
        positiveAction: 'Open settings',
        negativeAction: 'Not now',
      },
    },
    // Fixes are stored in the app's own queue.
    persistence: {
      persistMode: PersistMode.None,
      disableProviderChangeRecord: true,
    },
  };
}
