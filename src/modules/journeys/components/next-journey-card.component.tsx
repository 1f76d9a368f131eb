import type { ReactElement } from 'react';
import { journeyCollection } from '../../../domain/journey';
import { Icon, IconCircle } from '../../../shared/components/ui/icon.component';
import {
  ListGroup,
  ListRow,
} from '../../../shared/components/ui/list-row.component';
import { useAppNavigation } from '../../../shared/hooks/use-app-navigation.hook';
import { useNow } from '../../../shared/hooks/use-now.hook';
import { useRecordSelection } from '../../../shared/hooks/use-records.hook';
import { formatDayAndTime } from '../../../shared/utils/date-format.util';
import { formatRoute } from '../utils/journey-format.util';
import { findNextJourney } from '../utils/journey-selection.util';

/** Home's link to the next journey. Renders nothing if there is none. */
export function NextJourneyCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const now = useNow();
  const journey = useRecordSelection(journeyCollection, journeys =>
    findNextJourney(journeys, now),
  );
  if (journey === null) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        title={formatRoute(journey)}
        subtitle={`Next journey · ${formatDayAndTime(journey.departAt, now)}`}
        leading={<IconCircle name="trail-sign-outline" />}
        trailing={<Icon name="chevron-forward" />}
        onPress={() =>
          navigation.navigate('JourneyEdit', { journeyId: journey.id })
        }
      />
    </ListGroup>
  );
}
