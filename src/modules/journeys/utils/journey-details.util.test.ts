import { buildJourney } from '../../../../test/support/builders';
import { EMPTY_PLACE } from '../../../domain/place';
import { getDefaultDetails } from './journey-details.util';

const NOW = new Date('2027-02-01T09:00:00Z');
const MANCHESTER = {
  text: 'Manchester',
  coordinates: { lat: 53.481, lng: -2.237 },
};
const LEICESTER = {
  text: 'Leicester',
  coordinates: { lat: 52.639, lng: -1.132 },
};
const OADBY = { text: 'Oadby', coordinates: { lat: 52.606, lng: -1.084 } };
const LEEDS = { text: 'Leeds', coordinates: { lat: 53.796, lng: -1.548 } };

function getDefaults(origin, lastJourney) {
  return getDefaultDetails({
    origin,
    lastJourney,
    driverVehicleType: 'luton',
    now: NOW,
  });
}

it('gives the first journey the driver’s vehicle and no destination', () => {
  expect(getDefaults(LEEDS, null)).toMatchObject({
    destination: EMPTY_PLACE,
    vehicleType: 'luton',
  });
});

it('copies everything but the origin and departure from the last journey', () => {
  expect(getDefaults(LEEDS, buildJourney())).toEqual({
    origin: LEEDS,
    destination: LEICESTER,
    departAt: NOW,
    vehicleType: 'lwb_van',
    capacityKg: 900,
    capacityPallets: 3,
  });
});

it('defaults to the return journey near the last destination', () => {
  expect(getDefaults(OADBY, buildJourney()).destination).toEqual(MANCHESTER);
});

it('recognises a last destination without coordinates by its name', () => {
  const lastJourney = buildJourney({
    destText: 'leeds',
    destLat: null,
    destLng: null,
  });

  expect(getDefaults(LEEDS, lastJourney).destination).toEqual(MANCHESTER);
});

it('repeats a short journey from its origin', () => {
  const lastJourney = buildJourney({
    destText: 'Salford',
    destLat: 53.488,
    destLng: -2.29,
  });

  expect(getDefaults(MANCHESTER, lastJourney).destination.text).toBe('Salford');
});

it('never defaults the destination to the origin', () => {
  const lastJourney = buildJourney({
    originText: 'Oadby',
    originLat: null,
    originLng: null,
  });

  expect(getDefaults(OADBY, lastJourney).destination).toEqual(EMPTY_PLACE);
});

it('keeps the last destination without a position', () => {
  expect(getDefaults(EMPTY_PLACE, buildJourney()).destination).toEqual(
    LEICESTER,
  );
});
