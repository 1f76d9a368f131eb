import { Buffer } from 'node:buffer';
import type { FileSystem } from '../../../src/core/interfaces/file-system.interface';
import type { DriverSession } from '../../../src/core/session/driver-session';
import { AVAILABILITIES } from '../../../src/domain/availability';
import { bookingCollection } from '../../../src/domain/booking';
import { CONTROLLER_PARTICIPANT_ID } from '../../../src/domain/conversation';
import { driverLocationCollection } from '../../../src/domain/driver-location';
import { journeyCollection } from '../../../src/domain/journey';
import { FIX_INTERVAL_MS } from '../../../src/domain/location-fix';
import { mediaItemCollection } from '../../../src/domain/media-item';
import { getMessageCollection } from '../../../src/domain/message';
import {
  getBookingForAction,
  respondToOffer,
} from '../../../src/modules/bookings/repositories/booking.repository';
import { recordMilestone } from '../../../src/modules/bookings/repositories/milestone.repository';
import {
  deleteJourney,
  registerJourney,
  saveJourney,
} from '../../../src/modules/journeys/repositories/journey.repository';
import { getJourneyDetails } from '../../../src/modules/journeys/utils/journey-details.util';
import { setLoadAlertStatus } from '../../../src/modules/load-alerts/repositories/load-alert.repository';
import {
  addMediaItem,
  createMediaItem,
} from '../../../src/modules/media/repositories/media-item.repository';
import {
  savePhotoDraft,
  submitPhotoDrafts,
} from '../../../src/modules/media/repositories/photo-draft.repository';
import { sendMessage } from '../../../src/modules/messenger/repositories/message.repository';
import { createParticipant } from '../../../src/modules/messenger/utils/participant.util';
import {
  recordRefusal,
  recordSignature,
} from '../../../src/modules/proof-of-delivery/repositories/pod.repository';
import { setAvailability } from '../../../src/modules/tracking/repositories/availability.repository';
import { savePosition } from '../../../src/modules/tracking/repositories/location.repository';
import { BASE_TIME, buildPosition } from '../../support/builders';
import type { ExpectedRecord } from './action-log';
import { getControllerConversationId } from './displayed-state';

interface ActionContext {
  session: DriverSession;
  files: FileSystem;
  /** Greater for each action, so it makes the action's input distinct. */
  actionNumber: number;
  /** Returns the schedule's choice, or undefined if `options` is empty. */
  chooseOption: <TOption>(options: readonly TOption[]) => TOption;
  trackAction: (
    action: Promise<unknown>,
    expectedRecord: ExpectedRecord,
  ) => void;
}

function getBookings(session: DriverSession) {
  return session.records
    .getRecords(bookingCollection)
    .map(({ id }) => getBookingForAction(session, id));
}

/** Presses the main button of an open booking. */
function advanceBooking(context: ActionContext) {
  const { session, chooseOption, trackAction } = context;
  const booking = chooseOption(
    getBookings(session).filter(
      ({ status, nextMilestone }) => status === 'offered' || nextMilestone,
    ),
  );
  if (booking?.status === 'offered') {
    trackAction(respondToOffer(session, booking.id, 'accepted'), {
      collectionPath: 'bookings',
      key: { id: booking.id, offerResponse: 'accepted' },
    });
  } else if (booking) {
    const { stop, type } = booking.nextMilestone;
    const target = { bookingId: booking.id, stopId: stop.id };
    trackAction(
      type === 'pod'
        ? recordPod(context, target)
        : recordMilestone(session, { ...target, type }),
      { collectionPath: 'milestoneEvents', key: { ...target, type } },
    );
  }
}

/** Takes a signature, or records a refusal with one of the booking's photos. */
function recordPod(
  { session, files, chooseOption, trackAction }: ActionContext,
  target,
) {
  const photos = session.records
    .getRecords(mediaItemCollection)
    .filter(item => item.bookingId === target.bookingId);
  const photo = chooseOption([undefined, photos.at(0)]);
  const svg = `<svg id="${target.bookingId}"/>`;
  const action = photo
    ? recordRefusal(session, {
        ...target,
        caption: 'Damaged',
        photoKey: photo.remoteKey,
      })
    : recordSignature(session, files, {
        ...target,
        caption: '',
        signerName: 'Sam Rowe',
        svg,
      });
  trackAction(action, { collectionPath: 'pods', key: target, fileText: svg });
  return action;
}

function addImage({
  session,
  files,
  actionNumber,
  chooseOption,
  trackAction,
}: ActionContext) {
  const booking = getBookings(session).at(0);
  if (booking === undefined) {
    return;
  }
  const kind = chooseOption(['photo', 'document'] as const);
  const item = createMediaItem(session.driverId, kind, {
    bookingId: booking.id,
    stopId: null,
  });
  const fileText = `Image ${actionNumber}`;
  const bytes = Buffer.from(fileText);
  trackAction(
    kind === 'photo'
      ? savePhotoDraft(session, files, item, bytes).then(() =>
          submitPhotoDrafts(session),
        )
      : addMediaItem(session, files, item, bytes),
    { collectionPath: 'mediaItems', key: { id: item.id }, fileText },
  );
}

function messageController({
  session,
  actionNumber,
  trackAction,
}: ActionContext) {
  const body = `Message ${actionNumber}`;
  trackAction(
    sendMessage(session, createParticipant(CONTROLLER_PARTICIPANT_ID), body),
    {
      collectionPath: getMessageCollection(
        getControllerConversationId(session.driverId),
      ).path,
      key: { body },
    },
  );
}

function addJourney({ session, actionNumber, trackAction }: ActionContext) {
  const originText = `Town ${actionNumber}`;
  trackAction(
    registerJourney(session, { text: originText, coordinates: null }),
    {
      collectionPath: 'journeys',
      key: { originText },
    },
  );
}

function changeJourney({
  session,
  actionNumber,
  chooseOption,
  trackAction,
}: ActionContext) {
  const journey = session.records
    .getRecords(journeyCollection)
    .find(({ deleted }) => !deleted);
  if (journey === undefined) {
    return;
  }
  const record = {
    collectionPath: 'journeys',
    key: { originText: journey.originText },
  };
  if (chooseOption(['edit', 'edit', 'delete']) === 'delete') {
    trackAction(deleteJourney(session, journey), {
      ...record,
      values: { deleted: true },
    });
  } else {
    const values = { capacityKg: actionNumber };
    const details = {
      ...getJourneyDetails(journey),
      ...values,
      departAt: new Date(),
    };
    trackAction(saveJourney(session, journey, details), { ...record, values });
  }
}

function changeAlertStatus({
  session,
  chooseOption,
  trackAction,
}: ActionContext) {
  const id = `alert-${session.driverId}`;
  const status = chooseOption(['saved', 'deleted', 'new'] as const);
  trackAction(setLoadAlertStatus(session, id, status), {
    collectionPath: 'loadAlerts',
    key: { id },
    values: { status },
  });
}

function changeAvailability({
  session,
  chooseOption,
  trackAction,
}: ActionContext) {
  const availability = chooseOption(AVAILABILITIES);
  trackAction(setAvailability(session, availability), {
    collectionPath: 'drivers',
    key: { id: session.driverId },
    values: { availability },
  });
}

function recordFix({ session, actionNumber, trackAction }: ActionContext) {
  const { driverId, records } = session;
  const values = { accuracyM: actionNumber };
  const capturedAt = new Date(
    BASE_TIME.getTime() + actionNumber * FIX_INTERVAL_MS,
  );
  // The first position goes only to the map.
  const isFirstPosition =
    records.getRecord(driverLocationCollection, driverId) === null;
  const action = savePosition(
    session,
    buildPosition({ ...values, capturedAt }),
    null,
  );
  trackAction(action, {
    collectionPath: 'driverLocations',
    key: { driverId },
    values,
  });
  if (!isFirstPosition) {
    trackAction(action, { collectionPath: 'locationFixes', key: values });
  }
}

/** Each action calls a real repository, with input chosen from what the phone displays. */
export const DRIVER_ACTIONS = {
  advanceBooking,
  addImage,
  messageController,
  addJourney,
  changeJourney,
  changeAlertStatus,
  changeAvailability,
  recordFix,
};
