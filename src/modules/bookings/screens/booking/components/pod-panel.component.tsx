import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../../../../shared/components/layout/stack.component';
import {
  Icon,
  IconCircle,
} from '../../../../../shared/components/ui/icon.component';
import { Summary } from '../../../../../shared/components/ui/list-row.component';
import { Text } from '../../../../../shared/components/ui/text.component';
import { Touchable } from '../../../../../shared/components/ui/touchable.component';
import { useAppNavigation } from '../../../../../shared/hooks/use-app-navigation.hook';
import { sizes } from '../../../../../shared/theme/tokens';
import { REFUSAL_LABEL } from '../../../utils/booking-text.util';

const POD_OPTIONS = [
  {
    routeName: 'Signature',
    title: 'Signature',
    subtitle: 'With a printed name',
    icon: 'create-outline',
    tone: 'primary',
  },
  {
    routeName: 'Refusal',
    title: REFUSAL_LABEL,
    subtitle: 'With a photo and a caption',
    icon: 'close-circle-outline',
    tone: 'danger',
  },
] as const;

/** The two ways to complete a delivery. */
export function PodPanel({
  bookingId,
  stopId,
}: {
  bookingId: string;
  stopId: string;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Column gap="sm">
      <Text variant="heading" role="heading">
        Proof of delivery
      </Text>
      {POD_OPTIONS.map(({ routeName, title, subtitle, icon, tone }) => (
        <Touchable
          key={routeName}
          aria-label={title}
          accessibilityHint={subtitle}
          onPress={() => navigation.navigate(routeName, { bookingId, stopId })}
          style={styles.option}
        >
          <Summary
            title={title}
            subtitle={subtitle}
            leading={<IconCircle name={icon} tone={tone} />}
            trailing={<Icon name="chevron-forward" />}
          />
        </Touchable>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
