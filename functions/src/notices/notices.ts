/** Each id derives from the notice's cause, so a repeated call or trigger raises it once. */
import type { Booking } from '../../../src/domain/booking';
import type { LoadAlert } from '../../../src/domain/load-alert';
import type { Message } from '../../../src/domain/message';
import type { Notice } from '../../../src/domain/notice';
import { getStopName } from '../../../src/domain/stop';
import { getMessagePreview } from './message-preview';

const BOOKING_NOTICE_TITLES = {
  booking_offered: 'New booking',
  booking_changed: 'Booking changed',
  booking_cancelled: 'Booking cancelled',
};

export function createBookingNotice(
  type: keyof typeof BOOKING_NOTICE_TITLES,
  { id, driverId, reference, stops, updatedAt }: Booking,
): Notice {
  const route = [stops[0], stops[stops.length - 1]]
    .map(stop => stop.locality ?? getStopName(stop))
    .join(' → ');
  return {
    // A booking is offered and cancelled once, but can change many times.
    id:
      type === 'booking_changed'
        ? `${type}_${id}_${updatedAt.getTime()}`
        : `${type}_${id}`,
    driverId,
    type,
    targetId: id,
    title: BOOKING_NOTICE_TITLES[type],
    body: `${reference} · ${route}`,
    createdAt: updatedAt,
  };
}

export function createLoadAlertNotice(loadAlert: LoadAlert): Notice {
  const { id, driverId, fromText, toText, weightKg, receivedAt } = loadAlert;
  return {
    id: `load_alert_${id}`,
    driverId,
    type: 'load_alert',
    targetId: id,
    title: 'New load alert',
    body: `${fromText} → ${toText} · ${weightKg.toLocaleString('en-GB')} kg`,
    createdAt: receivedAt,
  };
}

export function createMessageNotice(
  message: Message,
  recipientId: string,
  now: Date,
): Notice {
  return {
    id: `message_${message.conversationId}_${message.id}`,
    driverId: recipientId,
    type: 'message',
    targetId: message.conversationId,
    title: message.senderName,
    body: getMessagePreview(message.body),
    createdAt: now,
  };
}
