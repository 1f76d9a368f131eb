import { getDriverQuery } from '../../src/core/session/account';
import {
  getActiveBookingsQuery,
  getClosedBookingsQuery,
  getPodsQuery,
} from '../../src/modules/bookings/repositories/booking.repository';
import {
  fetchLastJourney,
  getUpcomingJourneysQuery,
} from '../../src/modules/journeys/repositories/journey.repository';
import { getLoadAlertsQuery } from '../../src/modules/load-alerts/repositories/load-alert.repository';
import { getBookingMediaQuery } from '../../src/modules/media/repositories/media-item.repository';
import { getConversationsQuery } from '../../src/modules/messenger/repositories/conversation.repository';
import { fetchDirectoryPage } from '../../src/modules/messenger/repositories/driver-directory.repository';
import {
  getMessagesQuery,
  prefetchMessages,
} from '../../src/modules/messenger/repositories/message.repository';
import { getDriverLocationQuery } from '../../src/modules/tracking/repositories/location.repository';
import {
  fetchNewNotices,
  getNoticesQuery,
} from '../../src/shared/push/notice.repository';
import { DRIVER_ID } from '../support/builders';
import {
  buildConversation,
  buildIncomingMessage,
} from '../support/message-fixtures';
import { CONVERSATION_ID } from './writes';

/** Returns the query that `startRead` sends from a phone that holds `storedRecords`. The read never settles. */
function captureQuery(startRead, storedRecords = []) {
  const fetchRecords = jest.fn(() => new Promise(() => {}));
  startRead({
    driverId: DRIVER_ID,
    mirror: { fetchRecords },
    records: { getRecords: () => storedRecords },
  });
  return fetchRecords.mock.lastCall[0];
}

function captureDirectoryQuery(prefix: string) {
  const getDocuments = jest.fn().mockResolvedValue([]);
  fetchDirectoryPage({ getDocuments }, prefix, undefined);
  return getDocuments.mock.lastCall[0];
}

/** Every query of the app, as its repositories build it. */
export const APP_QUERIES = {
  'the driver': getDriverQuery(DRIVER_ID),
  'the newest position': getDriverLocationQuery(DRIVER_ID),
  'active bookings': getActiveBookingsQuery(DRIVER_ID),
  'closed bookings': getClosedBookingsQuery(DRIVER_ID),
  pods: getPodsQuery(DRIVER_ID, 'booking-1'),
  'media items': getBookingMediaQuery(DRIVER_ID, 'booking-1'),
  'upcoming journeys': getUpcomingJourneysQuery({ driverId: DRIVER_ID }),
  'the last journey': captureQuery(fetchLastJourney),
  'load alerts': getLoadAlertsQuery(DRIVER_ID, 'new'),
  conversations: getConversationsQuery(DRIVER_ID),
  messages: getMessagesQuery(CONVERSATION_ID),
  'new messages': captureQuery(
    session => prefetchMessages(session, buildConversation(2)),
    [buildIncomingMessage(1)],
  ),
  'the directory': captureDirectoryQuery(''),
  'a directory search': captureDirectoryQuery('al'),
  notices: getNoticesQuery(DRIVER_ID),
  'new notices': captureQuery(fetchNewNotices),
};
