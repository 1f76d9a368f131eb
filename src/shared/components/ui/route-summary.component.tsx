import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { Column, Row } from '../layout/stack.component';
import { Text } from './text.component';

export interface RouteEnd {
  title: string;
  subtitle?: string;
  time?: string;
  timeCaption?: string;
}

/** An origin above a destination, joined by a rail. */
export function RouteSummary({
  origin,
  destination,
}: {
  origin: RouteEnd;
  destination: RouteEnd;
}): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Row gap="md" align="stretch">
        <View style={styles.rail}>
          <View style={[styles.marker, styles.originMarker]} />
          <View style={styles.line} />
        </View>
        <View style={styles.originText}>
          <RouteEndText {...origin} />
        </View>
      </Row>
      <Row gap="md" align="stretch">
        <View style={[styles.marker, styles.destinationMarker]} />
        <Column isFlexible>
          <RouteEndText {...destination} />
        </Column>
      </Row>
    </View>
  );
}

function RouteEndText({
  title,
  subtitle,
  time,
  timeCaption,
}: RouteEnd): ReactElement {
  return (
    <>
      <Row gap="sm" align="flex-start">
        <Text variant="heading" isFlexible>
          {title}
        </Text>
        {time ? (
          <Text variant="heading" isTabular>
            {time}
          </Text>
        ) : null}
      </Row>
      <Row gap="sm" justify="flex-end">
        {subtitle ? (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            isFlexible
          >
            {subtitle}
          </Text>
        ) : null}
        {timeCaption ? (
          <Text variant="caption" color="textSecondary">
            {timeCaption}
          </Text>
        ) : null}
      </Row>
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  rail: { alignItems: 'center', gap: spacing.xs },
  marker: { width: 12, height: 12, marginTop: 5 },
  originMarker: {
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radii.round,
  },
  destinationMarker: { borderRadius: 3, backgroundColor: colors.textPrimary },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  originText: { flex: 1, paddingBottom: spacing.md },
}));
