import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DAY_MS } from '../../../domain/duration';
import { FIX_RETENTION_MS } from '../../../domain/location-fix';
import { Sheet } from '../../../shared/components/feedback/sheet.component';
import { Row } from '../../../shared/components/layout/stack.component';
import { Button } from '../../../shared/components/ui/button.component';
import {
  Icon,
  type IconName,
} from '../../../shared/components/ui/icon.component';
import { Text } from '../../../shared/components/ui/text.component';
import { Touchable } from '../../../shared/components/ui/touchable.component';
import { useServices } from '../../../shared/context/services.context';
import { useAction } from '../../../shared/hooks/use-action.hook';
import { sizes, spacing } from '../../../shared/theme/tokens';
import { BACKGROUND_PERMISSION_LABEL } from '../location-problem.constant';

const DETAILS: { icon: IconName; text: string }[] = [
  {
    icon: 'time-outline',
    text: `Your tracking history is kept for ${FIX_RETENTION_MS / DAY_MS} days.`,
  },
  {
    icon: 'battery-half-outline',
    text: 'Tracking uses extra battery. Switch it off at any time.',
  },
  {
    icon: 'location-outline',
    text: `If your phone asks, allow location, then choose ${BACKGROUND_PERMISSION_LABEL}.`,
  },
];

interface TrackingDisclosureProps {
  onAccept: () => void;
  onDecline: () => void;
}

/** Google Play requires the first paragraph: it names the data, each use, and collection while the app is closed. */
export function TrackingDisclosure({
  onAccept,
  onDecline,
}: TrackingDisclosureProps): ReactElement {
  const { links, privacyPolicyUrl } = useServices();
  const openPrivacyPolicy = useAction(() => links.openURL(privacyPolicyUrl));
  return (
    <Sheet
      onDismiss={onDecline}
      actions={
        <>
          <Button label="Turn on tracking" onPress={onAccept} />
          <Button label="Not now" variant="secondary" onPress={onDecline} />
        </>
      }
    >
      <Text variant="title" role="heading">
        Share your location?
      </Text>
      <Text color="textSecondary">
        Milepost sends your location to the company every 2 minutes, even when
        the app is closed or not in use. It shows you on the availability map
        and records where you mark each milestone.
      </Text>
      {DETAILS.map(({ icon, text }) => (
        <Row key={icon} gap="md" align="flex-start">
          <Icon name={icon} color="primary" />
          <Text variant="caption" isFlexible>
            {text}
          </Text>
        </Row>
      ))}
      <Touchable
        role="link"
        aria-label="Privacy policy"
        onPress={openPrivacyPolicy.run}
        style={styles.link}
      >
        <Icon name="open-outline" color="primary" />
        <Text variant="caption" weight="semibold" color="primary">
          Privacy policy
        </Text>
      </Touchable>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    // Keeps the spacing of the rows above despite the taller touch target.
    marginVertical: -spacing.md,
  },
});
