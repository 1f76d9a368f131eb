import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Driver } from '../../../domain/driver';
import { VEHICLE_LABELS } from '../../../domain/vehicle';
import { Row } from '../../../shared/components/layout/stack.component';
import { Avatar } from '../../../shared/components/ui/avatar.component';
import { Card, Divider } from '../../../shared/components/ui/card.component';
import { Summary } from '../../../shared/components/ui/list-row.component';
import { Text } from '../../../shared/components/ui/text.component';

export function AccountCard({
  driver,
  email,
}: {
  driver: Driver;
  email: string;
}): ReactElement {
  const details = [
    { label: 'Company', value: driver.companyName },
    { label: 'Vehicle', value: VEHICLE_LABELS[driver.vehicleType] },
    {
      label: 'Country',
      value: driver.country === 'GB' ? 'UK' : driver.country,
    },
  ];
  return (
    <Card>
      <Summary
        leading={<Avatar name={driver.name} tone="solid" diameter={56} />}
        title={driver.name}
        subtitle={email}
      />
      <Divider />
      <Row gap="md" align="flex-start" isWrapping>
        {details.map(({ label, value }) => (
          <View key={label} style={styles.detail}>
            <Text variant="heading">{value}</Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ detail: { flexGrow: 1, flexShrink: 1 } });
