import {
  MAX_CAPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PLACE_LENGTH,
  MAX_WEIGHT_KG,
} from '../../src/domain/fields';
import { MAX_PALLET_COUNT } from '../../src/domain/journey';
import { MEDIA_CHUNK_BYTE_COUNT } from '../../src/domain/media-chunk';
import { MAX_MESSAGE_LENGTH } from '../../src/domain/message';
import { MIN_SIGNER_NAME_LENGTH } from '../../src/domain/pod';
import { VEHICLE_TYPES } from '../../src/domain/vehicle';
import { BASE_TIME } from '../support/builders';
import { setUpRulesProject } from './rules-project';
import * as writes from './writes';

const { admin, driver } = setUpRulesProject('demo-rules-fields');

/** Only the rules enforce this limit. */
const MAX_MEDIA_CHUNK_COUNT = 16;

function createRangeValues(min: number, max: number) {
  return { valid: [min, max], invalid: [min - 1, max + 1, NaN, String(max)] };
}

function createTextValues(minLength: number, maxLength: number) {
  const tooShort =
    minLength > 0 ? ['x'.repeat(minLength - 1), ' '.repeat(minLength)] : [];
  return {
    valid: ['x'.repeat(minLength), 'x'.repeat(maxLength)],
    invalid: [...tooShort, 'x'.repeat(maxLength + 1), null],
  };
}

const LATITUDE_VALUES = createRangeValues(-90, 90);
const LONGITUDE_VALUES = createRangeValues(-180, 180);
const POSITION_VALUES = {
  lat: LATITUDE_VALUES,
  lng: LONGITUDE_VALUES,
  accuracyM: { valid: [0, 2500.5], invalid: [-1, NaN] },
};
const REVISION_VALUES = {
  valid: [0, BASE_TIME.getTime()],
  invalid: [-1, 1.5, 2 ** 53],
};
const REMOTE_KEY_VALUES = {
  valid: ['a-1.jpg', 'a-1.svg'],
  invalid: ['', 'a-1.html', 'a_1.jpg', `${'a'.repeat(65)}.jpg`, null],
};
const SERVER_TIME_VALUES = { valid: [], invalid: [BASE_TIME, null] };

// The limits come from src/domain, so the suite fails if the rules and the schemas disagree.
const RECORD_CASES = [
  {
    name: 'location fix',
    buildWrite: writes.buildFixWrite,
    values: POSITION_VALUES,
  },
  {
    name: 'driver location',
    buildWrite: writes.buildLocationWrite,
    values: {
      ...POSITION_VALUES,
      revision: REVISION_VALUES,
      receivedAt: SERVER_TIME_VALUES,
    },
  },
  {
    name: 'journey',
    buildWrite: writes.buildJourneyWrite,
    values: {
      originText: createTextValues(0, MAX_PLACE_LENGTH),
      originLat: LATITUDE_VALUES,
      originLng: LONGITUDE_VALUES,
      destText: createTextValues(0, MAX_PLACE_LENGTH),
      destLat: LATITUDE_VALUES,
      destLng: LONGITUDE_VALUES,
      vehicleType: { valid: VEHICLE_TYPES, invalid: ['bicycle'] },
      capacityKg: createRangeValues(0, MAX_WEIGHT_KG),
      capacityPallets: {
        valid: [0, MAX_PALLET_COUNT],
        invalid: [-1, 1.5, MAX_PALLET_COUNT + 1],
      },
      revision: REVISION_VALUES,
      linkedBookingIds: { valid: [], invalid: [[], ['booking-1']] },
    },
  },
  {
    name: 'milestone event',
    buildWrite: (overrides = {}) =>
      writes.buildEventWrite({
        lat: 52,
        lng: -1,
        fixCapturedAt: BASE_TIME,
        ...overrides,
      }),
    values: {
      lat: LATITUDE_VALUES,
      lng: LONGITUDE_VALUES,
      type: {
        valid: ['on_site_pickup', 'loaded'],
        invalid: ['on_site_delivery', 'departed'],
      },
      stopId: { valid: [], invalid: ['delivery-1', 'pickup-9'] },
    },
  },
  {
    name: 'signed pod',
    buildWrite: writes.buildPodWrite,
    values: {
      stopId: { valid: [], invalid: ['pickup-1', 'delivery-9'] },
      deliveryOutcome: { valid: [], invalid: ['refused', 'lost'] },
      signerName: createTextValues(MIN_SIGNER_NAME_LENGTH, MAX_NAME_LENGTH),
      signatureKey: REMOTE_KEY_VALUES,
      photoKey: { valid: [], invalid: ['media-1.jpg'] },
      caption: createTextValues(0, MAX_CAPTION_LENGTH),
    },
  },
  {
    name: 'refused pod',
    buildWrite: writes.buildRefusedPodWrite,
    values: {
      signerName: { valid: [], invalid: ['Sam Rowe'] },
      signatureKey: { valid: [], invalid: ['pod-1.svg'] },
      photoKey: REMOTE_KEY_VALUES,
      caption: createTextValues(1, MAX_CAPTION_LENGTH),
    },
  },
  {
    name: 'media item',
    buildWrite: writes.buildMediaItemWrite,
    values: {
      stopId: { valid: [null], invalid: [''] },
      kind: { valid: ['photo', 'document'], invalid: ['video'] },
      remoteKey: REMOTE_KEY_VALUES,
      caption: createTextValues(0, MAX_CAPTION_LENGTH),
    },
  },
  {
    name: 'media chunk',
    buildWrite: writes.buildChunkWrite,
    values: {
      remoteKey: REMOTE_KEY_VALUES,
      index: { valid: [], invalid: [-1, 1, '0'] },
      chunkCount: createRangeValues(1, MAX_MEDIA_CHUNK_COUNT),
      bytes: {
        valid: [writes.createBytes(MEDIA_CHUNK_BYTE_COUNT)],
        invalid: [writes.createBytes(MEDIA_CHUNK_BYTE_COUNT + 1), 'AAAA'],
      },
    },
  },
  {
    name: 'message',
    buildWrite: writes.buildMessageWrite,
    values: {
      conversationId: { valid: [], invalid: ['controller_driver-2'] },
      senderId: { valid: [], invalid: [writes.OTHER_DRIVER_ID, 'controller'] },
      senderName: createTextValues(1, MAX_NAME_LENGTH),
      body: createTextValues(1, MAX_MESSAGE_LENGTH),
      receivedAt: SERVER_TIME_VALUES,
    },
  },
  {
    name: 'read receipt',
    buildWrite: writes.buildReceiptWrite,
    values: { revision: { valid: [], invalid: [BASE_TIME.getTime() + 1] } },
  },
];

/** Returns the inputs for which the driver can create the document of `buildWrite`. */
async function filterAccepted<TInput>(
  inputs: readonly TInput[],
  buildWrite: (input: TInput) => writes.Write,
) {
  const acceptedInputs: TInput[] = [];
  for (const input of inputs) {
    const write = buildWrite(input);
    if (await driver.canWrite(write)) {
      acceptedInputs.push(input);
      await admin.deleteDocument(write.path);
    }
  }
  return acceptedInputs;
}

beforeEach(() => admin.commitWrites(writes.buildBookingWrite()));

describe.each(RECORD_CASES)('a new $name', ({ buildWrite, values }) => {
  const fieldNames = Object.keys(buildWrite().fields);

  it('is accepted when valid', async () => {
    expect(await driver.canWrite(buildWrite())).toBe(true);
  });

  it('is refused with an unknown key', async () => {
    expect(await driver.canWrite(buildWrite({ synced: true }))).toBe(false);
  });

  it('is refused under a malformed document id', async () => {
    const { path, fields } = buildWrite();

    expect(await driver.canWrite({ path: `${path}_1`, fields })).toBe(false);
  });

  it("is refused with another driver's driverId", async () => {
    const write = buildWrite({ driverId: writes.OTHER_DRIVER_ID });

    expect(await driver.canWrite(write)).toBe(false);
  });

  it('is refused with any field missing', async () => {
    expect(
      await filterAccepted(fieldNames, field =>
        buildWrite({ [field]: undefined }),
      ),
    ).toEqual([]);
  });

  it('is refused with any field of the wrong type', async () => {
    expect(
      await filterAccepted(fieldNames, field => buildWrite({ [field]: ['x'] })),
    ).toEqual([]);
  });

  it.each(Object.entries(values))(
    'accepts only valid values of %s',
    async (field, { valid, invalid }) => {
      expect(
        await filterAccepted([...valid, ...invalid], value =>
          buildWrite({ [field]: value }),
        ),
      ).toEqual(valid);
    },
  );
});
