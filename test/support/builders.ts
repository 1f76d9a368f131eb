import type { Booking } from '../../src/domain/booking';
import type { Driver } from '../../src/domain/driver';
import { MINUTE_MS } from '../../src/domain/duration';
import type { Journey } from '../../src/domain/journey';
import type { LoadAlert } from '../../src/domain/load-alert';
import type { Position } from '../../src/domain/location-fix';
import type { MediaItem } from '../../src/domain/media-item';
import type { Message } from '../../src/domain/message';
import {
  STOP_MILESTONES,
  type MilestoneEvent,
} from '../../src/domain/milestone';
import type { Pod } from '../../src/domain/pod';
import type { Stop } from '../../src/domain/stop';

export const DRIVER_ID = 'driver-1';
export const BASE_TIME = new Date('2027-01-08T10:00:00Z');

/** Returns the time `minute` minutes after `BASE_TIME`. */
export function getTimeAtMinute(minute: number) {
  return new Date(BASE_TIME.getTime() + minute * MINUTE_MS);
}

/** Returns a record's document fields. */
export function omitId<TRecord extends { id: string }>(record: TRecord) {
  return Object.fromEntries(
    Object.entries(record).filter(([key]) => key !== 'id'),
  );
}

export function buildDriver(overrides: Partial<Driver> = {}): Driver {
  const id = overrides.id ?? DRIVER_ID;
  return {
    id,
    authId: id,
    name: 'Alex Hart',
    companyName: 'Hart Ltd',
    country: 'GB',
    vehicleType: 'lwb_van',
    approved: true,
    availability: 'unavailable',
    availabilityUntil: null,
    availabilityRevision: 0,
    trackingOn: false,
    trackingRevision: 0,
    preferredNavApp: 'system',
    navAppRevision: 0,
    deletionRequestedAt: null,
    ...overrides,
  };
}

export function buildStop(overrides: Partial<Stop> = {}): Stop {
  return {
    id: 'pickup-1',
    seq: 1,
    kind: 'pickup',
    contactName: 'Priya Nair',
    contactPhone: '01632 960114',
    companyName: 'Harwood Components',
    address: 'Unit 7, Hunter Boulevard, Magna Park, Lutterworth LE17 4XN',
    locality: 'Lutterworth LE17',
    lat: 52.456,
    lng: -1.246,
    dueAt: null,
    etaAt: null,
    ...overrides,
  };
}

export function buildDeliveryStop(overrides: Partial<Stop> = {}): Stop {
  return buildStop({
    id: 'delivery-1',
    seq: 2,
    kind: 'delivery',
    contactName: 'Sam Rowe',
    contactPhone: '0161 496 0732',
    companyName: 'Northgate Motors',
    address: 'Unit 4, Mosley Road, Trafford Park, Manchester M17 1EH',
    locality: 'Manchester M17',
    lat: 53.466,
    lng: -2.318,
    ...overrides,
  });
}

/** An offer with the stops `pickup-1` and `delivery-1`. */
export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    id: 'booking-1',
    driverId: DRIVER_ID,
    reference: 'MP-48213',
    consignmentDesc: 'Brake assemblies',
    pieces: 2,
    weightKg: 340,
    specialInstructions: 'Use gate 3. Hi-vis needed.',
    stops: [buildStop(), buildDeliveryStop()],
    journeyId: null,
    offerResponse: null,
    respondedAt: null,
    cancelledAt: null,
    status: 'offered',
    milestones: [],
    refusedStopIds: [],
    createdAt: BASE_TIME,
    updatedAt: BASE_TIME,
    ...overrides,
  };
}

export function buildAcceptedBooking(
  overrides: Partial<Booking> = {},
): Booking {
  return buildBooking({
    offerResponse: 'accepted',
    respondedAt: BASE_TIME,
    status: 'accepted',
    ...overrides,
  });
}

/** Returns the `stopId` and `type` of both milestones of each stop, in order. */
export function listRouteMilestones(stops: Stop[]) {
  return stops.flatMap(({ id: stopId, kind }) =>
    Object.values(STOP_MILESTONES[kind]).map(type => ({ stopId, type })),
  );
}

export function buildMilestoneEvent(
  overrides: Partial<MilestoneEvent> = {},
): MilestoneEvent {
  return {
    id: 'event-1',
    driverId: DRIVER_ID,
    bookingId: 'booking-1',
    stopId: 'pickup-1',
    type: 'on_site_pickup',
    occurredAt: BASE_TIME,
    lat: null,
    lng: null,
    fixCapturedAt: null,
    ...overrides,
  };
}

export function buildPod(overrides: Partial<Pod> = {}): Pod {
  return {
    id: 'pod-1',
    driverId: DRIVER_ID,
    bookingId: 'booking-1',
    stopId: 'delivery-1',
    signedAt: BASE_TIME,
    deliveryOutcome: 'signed',
    signerName: 'Sam Rowe',
    signatureKey: 'pod-1.svg',
    photoKey: null,
    caption: '',
    ...overrides,
  } as Pod;
}

export function buildMediaItem(overrides: Partial<MediaItem> = {}): MediaItem {
  const id = overrides.id ?? 'media-1';
  return {
    id,
    driverId: DRIVER_ID,
    bookingId: 'booking-1',
    stopId: 'pickup-1',
    kind: 'photo',
    remoteKey: `${id}.jpg`,
    caption: '',
    takenAt: BASE_TIME,
    ...overrides,
  };
}

export function buildJourney(overrides: Partial<Journey> = {}): Journey {
  return {
    id: 'journey-1',
    driverId: DRIVER_ID,
    originText: 'Manchester',
    originLat: 53.481,
    originLng: -2.237,
    destText: 'Leicester',
    destLat: 52.639,
    destLng: -1.132,
    departAt: BASE_TIME,
    vehicleType: 'lwb_van',
    capacityKg: 900,
    capacityPallets: 3,
    createdAt: BASE_TIME,
    updatedAt: BASE_TIME,
    deleted: false,
    revision: 1,
    ...overrides,
  };
}

export function buildLoadAlert(overrides: Partial<LoadAlert> = {}): LoadAlert {
  return {
    id: 'alert-1',
    driverId: DRIVER_ID,
    fromText: 'Salford M5',
    toText: 'Leicester LE3',
    collectAt: BASE_TIME,
    weightKg: 180,
    status: 'new',
    revision: 0,
    receivedAt: BASE_TIME,
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: 'message-1',
    conversationId: `controller_${DRIVER_ID}`,
    senderId: DRIVER_ID,
    senderName: 'Alex Hart',
    body: 'Loaded and on my way.',
    sentAt: BASE_TIME,
    ...overrides,
  };
}

export function buildPosition(overrides: Partial<Position> = {}): Position {
  return {
    lat: 53.481,
    lng: -2.237,
    accuracyM: 8,
    capturedAt: BASE_TIME,
    ...overrides,
  };
}
