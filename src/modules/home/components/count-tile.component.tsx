import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../shared/components/layout/stack.component';
import { Card } from '../../../shared/components/ui/card.component';
import { formatBadgeCount } from '../../../shared/components/ui/count-badge.component';
import {
  IconCircle,
  type IconName,
} from '../../../shared/components/ui/icon.component';
import { Text } from '../../../shared/components/ui/text.component';
import { Touchable } from '../../../shared/components/ui/touchable.component';

interface CountTileProps {
  icon: IconName;
  count: number;
  label: string;
  onPress: () => void;
}

export function CountTile({
  icon,
  count,
  label,
  onPress,
}: CountTileProps): ReactElement {
  const countText = formatBadgeCount({ count });
  return (
    <Touchable
      aria-label={`${countText} ${label}`}
      onPress={onPress}
      style={styles.tile}
    >
      <Card>
        <Row gap="md" isWrapping>
          <IconCircle name={icon} />
          <Column>
            <Text variant="title" isTabular>
              {countText}
            </Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
