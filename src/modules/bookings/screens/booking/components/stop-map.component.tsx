import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { MapMarker } from '../../../../../core/interfaces/map-view.interface';
import {
  driverLocationCollection,
  MAX_FIX_AGE_MS,
} from '../../../../../domain/driver-location';
import type { Stop } from '../../../../../domain/stop';
import { Row } from '../../../../../shared/components/layout/stack.component';
import { Icon } from '../../../../../shared/components/ui/icon.component';
import { Text } from '../../../../../shared/components/ui/text.component';
import { useServices } from '../../../../../shared/context/services.context';
import { useSession } from '../../../../../shared/context/session.context';
import { useForegroundEffect } from '../../../../../shared/hooks/use-foreground-effect.hook';
import { useRecord } from '../../../../../shared/hooks/use-records.hook';
import { useIsOnline } from '../../../../../shared/hooks/use-sync.hook';
import { createStyleHook } from '../../../../../shared/theme/theme';
import { radii, sizes, spacing } from '../../../../../shared/theme/tokens';
import { describeEta } from '../../../utils/stop-text.util';

interface StopMapProps {
  stop: Stop;
  /** Marks the start of the leg when the driver's position is unknown. */
  previousStop: Stop | undefined;
  now: Date;
}

/** The traffic around the leg to `stop`, with its ETA. Without a map, the ETA remains. */
export function StopMap(mapProps: StopMapProps): ReactElement {
  return useIsOnline() ? (
    <OnlineMap {...mapProps} />
  ) : (
    <MapFallback {...mapProps} message="Map needs signal" />
  );
}

function OnlineMap({ stop, previousStop, now }: StopMapProps): ReactElement {
  const styles = useStyles();
  const { MapView } = useServices();
  const fix = useRecord(driverLocationCollection, useSession().driverId);
  const [hasFailed, setHasFailed] = useState(false);
  useForegroundEffect(() => setHasFailed(false));
  if (hasFailed) {
    return <MapFallback stop={stop} now={now} message="Map unavailable" />;
  }

  const markers = [createStopMarker('destination', stop)];
  if (fix && now.getTime() - fix.capturedAt.getTime() <= MAX_FIX_AGE_MS) {
    markers.push({ kind: 'driver', lat: fix.lat, lng: fix.lng });
  } else if (previousStop) {
    markers.push(createStopMarker('previous-stop', previousStop));
  }
  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={`Traffic map for stop ${stop.seq}`}
        style={styles.map}
      >
        <MapView markers={markers} onFailure={() => setHasFailed(true)} />
      </View>
      <View style={styles.overlay}>
        <EtaLabel stop={stop} now={now} />
      </View>
    </View>
  );
}

function MapFallback({
  stop,
  now,
  message,
}: Pick<StopMapProps, 'stop' | 'now'> & { message: string }): ReactElement {
  return (
    <View style={useStyles().fallback}>
      <EtaLabel stop={stop} now={now} />
      <Row gap="xs">
        <Icon name="map-outline" size={16} />
        <Text variant="small" color="textSecondary">
          {message}
        </Text>
      </Row>
    </View>
  );
}

function EtaLabel({
  stop,
  now,
}: Pick<StopMapProps, 'stop' | 'now'>): ReactElement | null {
  const styles = useStyles();
  if (stop.etaAt === null) {
    return null;
  }
  const { text, hasPassed } = describeEta(stop.etaAt, now);
  return (
    <View style={[styles.eta, hasPassed && styles.passedEta]}>
      <Text
        variant="caption"
        weight="semibold"
        color={hasPassed ? 'warning' : 'textPrimary'}
      >
        {text}
      </Text>
    </View>
  );
}

function createStopMarker(
  kind: MapMarker['kind'],
  { lat, lng, seq }: Stop,
): MapMarker {
  return { kind, lat, lng, label: String(seq) };
}

const useStyles = createStyleHook(colors => ({
  map: { height: 132, backgroundColor: colors.surfaceMuted },
  overlay: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'flex-start',
  },
  fallback: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceMuted,
  },
  eta: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  passedEta: { backgroundColor: colors.warningTint },
}));
