import { memo, type ReactElement } from 'react';
import type { LocalRecord } from '../../../core/sync/local-records';
import type { LoadAlert } from '../../../domain/load-alert';
import { Column, Row } from '../../../shared/components/layout/stack.component';
import {
  Icon,
  type IconName,
} from '../../../shared/components/ui/icon.component';
import {
  SwipeableCard,
  type Swipe,
} from '../../../shared/components/ui/swipeable-card.component';
import { Text } from '../../../shared/components/ui/text.component';
import { useNow } from '../../../shared/hooks/use-now.hook';
import { formatDayAndTime } from '../../../shared/utils/date-format.util';
import { formatWeight } from '../../../shared/utils/number-format.util';
import { useLoadAlertActions } from '../hooks/use-load-alert-actions.hook';
import { formatRoute } from '../utils/load-alert-format.util';
import { LoadAlertHeader, STATUS_PILLS } from './load-alert-header.component';

interface LoadAlertCardProps {
  alert: LocalRecord<LoadAlert>;
  onOpen: (loadAlertId: string) => void;
}

export const LoadAlertCard = memo(
  ({ alert, onOpen }: LoadAlertCardProps): ReactElement => {
    const now = useNow();
    const { saveAlert, deleteAlert } = useLoadAlertActions(alert.id);
    const collectionTime = formatDayAndTime(alert.collectAt, now);
    const weight = formatWeight(alert.weightKg);
    const saveSwipe: Swipe = {
      label: 'Save',
      icon: 'bookmark',
      tone: 'success',
      onSwipe: saveAlert,
    };
    const deleteSwipe: Swipe = {
      label: 'Delete',
      icon: 'trash',
      tone: 'danger',
      onSwipe: deleteAlert,
    };
    return (
      <SwipeableCard
        testID={`load-alert-${alert.id}`}
        accessibilityLabel={`${alert.fromText} to ${alert.toText}, ${collectionTime}, ${weight}, ${STATUS_PILLS[alert.status].label}`}
        onPress={() => onOpen(alert.id)}
        rightSwipe={alert.status === 'saved' ? undefined : saveSwipe}
        leftSwipe={deleteSwipe}
      >
        <LoadAlertHeader alert={alert} now={now} />
        <Column gap="sm">
          <Text variant="heading">{formatRoute(alert)}</Text>
          <Row gap="md" isWrapping>
            <IconCaption icon="time-outline" text={collectionTime} />
            <IconCaption icon="cube-outline" text={weight} />
          </Row>
        </Column>
      </SwipeableCard>
    );
  },
);

function IconCaption({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <Row gap="xs">
      <Icon name={icon} size={18} />
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    </Row>
  );
}
