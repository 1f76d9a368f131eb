import { initializeApp } from 'firebase-admin/app';
import {
  onDocumentCreated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import {
  cancelBookingInputSchema,
  createLoadAlertInputSchema,
  FUNCTIONS_REGION,
  registerDriverInputSchema,
  saveBookingInputSchema,
  setDriverApprovalInputSchema,
} from '../../src/domain/controller-input';
import { cancelBooking as handleCancelBooking } from './callables/cancel-booking';
import { createControllerCallable } from './callables/controller-callable';
import { createLoadAlert as handleCreateLoadAlert } from './callables/create-load-alert';
import { registerDriver as handleRegisterDriver } from './callables/register-driver';
import { saveBooking as handleSaveBooking } from './callables/save-booking';
import { setDriverApproval as handleSetDriverApproval } from './callables/set-driver-approval';
import { deleteExpiredRecords } from './jobs/delete-expired-records';
import { lapseAvailability } from './jobs/lapse-availability';
import { purgeDeletedDrivers } from './jobs/purge-deleted-drivers';
import {
  handleBookingWrite,
  handleDriverWrite,
  handleMilestoneEventCreate,
  handleThreadWrite,
} from './triggers/handlers';

const MAX_JOB_TIMEOUT_SECONDS = 1800;

initializeApp();
setGlobalOptions({ region: FUNCTIONS_REGION });

export const registerDriver = createControllerCallable(
  registerDriverInputSchema,
  handleRegisterDriver,
);
export const setDriverApproval = createControllerCallable(
  setDriverApprovalInputSchema,
  handleSetDriverApproval,
);
export const saveBooking = createControllerCallable(
  saveBookingInputSchema,
  handleSaveBooking,
);
export const cancelBooking = createControllerCallable(
  cancelBookingInputSchema,
  handleCancelBooking,
);
export const createLoadAlert = createControllerCallable(
  createLoadAlertInputSchema,
  handleCreateLoadAlert,
);

export const onDriverWritten = onDocumentWritten(
  { document: 'drivers/{driverId}', retry: true },
  ({ data }) => data && handleDriverWrite(data),
);
export const onBookingWritten = onDocumentWritten(
  { document: 'bookings/{bookingId}', retry: true },
  ({ data }) => data && handleBookingWrite(data),
);
export const onMilestoneEventCreated = onDocumentCreated(
  { document: 'milestoneEvents/{eventId}', retry: true },
  ({ data }) => data && handleMilestoneEventCreate(data),
);
export const onThreadWritten = onDocumentWritten(
  {
    document: 'conversations/{conversationId}/{collectionId}/{documentId}',
    retry: true,
  },
  ({ data, params }) => data && handleThreadWrite(params.conversationId, data),
);

export const runAvailabilityLapse = onSchedule(
  { schedule: 'every 5 minutes', timeoutSeconds: 240 },
  () => lapseAvailability(new Date()),
);
export const runRetention = onSchedule(
  { schedule: 'every 60 minutes', timeoutSeconds: MAX_JOB_TIMEOUT_SECONDS },
  () => deleteExpiredRecords(new Date()),
);
export const runDataDeletion = onSchedule(
  {
    schedule: 'every day 03:00',
    timeZone: 'UTC',
    timeoutSeconds: MAX_JOB_TIMEOUT_SECONDS,
    memory: '512MiB',
    retryCount: 3,
  },
  () => purgeDeletedDrivers(new Date()),
);
