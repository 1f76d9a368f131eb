import { createId } from '../../src/core/utils/id.util';
import { createTestLogin, DRIVER_LOGINS } from '../test-logins';
import type { SampleDriver } from './seed-driver';
import { SITES } from './sites';

const LINKED_JOURNEY_ID = createId();

const TOWNS = {
  birmingham: { text: 'Birmingham, England', lat: 52.481, lng: -1.9 },
  bristol: { text: 'Bristol, England', lat: 51.455, lng: -2.597 },
  hamburg: { text: 'Hamburg, Germany', lat: 53.551, lng: 9.993 },
  leeds: { text: 'Leeds, England', lat: 53.796, lng: -1.548 },
  leicester: { text: 'Leicester, England', lat: 52.639, lng: -1.132 },
  poznan: { text: 'Poznań, Poland', lat: 52.407, lng: 16.93 },
};

export const DOMESTIC_DRIVER: SampleDriver = {
  login: DRIVER_LOGINS.domestic,
  account: {
    companyName: 'Hart Couriers Ltd',
    country: 'GB',
    vehicleType: 'lwb_van',
  },
  availability: 'available',
  journeys: [
    {
      id: LINKED_JOURNEY_ID,
      origin: TOWNS.leeds,
      destination: TOWNS.birmingham,
      departOffsetHours: 22,
      capacityKg: 900,
      capacityPallets: 3,
    },
    {
      id: createId(),
      origin: TOWNS.bristol,
      destination: TOWNS.leicester,
      departOffsetHours: 51,
      capacityKg: 1200,
      capacityPallets: 4,
    },
  ],
  bookings: [
    {
      reference: 'MP-48102',
      consignmentDesc: 'Exhibition stand panels',
      pieces: 9,
      weightKg: 410,
      pickups: ['birmingham'],
      deliveries: ['london'],
      startOffsetHours: -74,
      milestoneCount: 4,
    },
    {
      reference: 'MP-48147',
      consignmentDesc: 'Printed catalogues',
      pieces: 32,
      weightKg: 580,
      pickups: ['leeds'],
      deliveries: ['sheffield', 'nottingham'],
      startOffsetHours: -49,
      milestoneCount: 6,
    },
    {
      reference: 'MP-48188',
      consignmentDesc: 'Bilge pump spares',
      pieces: 3,
      weightKg: 72.5,
      pickups: ['bristol'],
      deliveries: ['lutterworth'],
      startOffsetHours: -25,
      milestoneCount: 4,
    },
    {
      reference: 'MP-48213',
      consignmentDesc: 'Brake assemblies',
      pieces: 2,
      weightKg: 340,
      specialInstructions:
        'Use gate 3. Hi-vis and safety boots needed on site.',
      pickups: ['lutterworth'],
      deliveries: ['derby', 'manchester'],
      startOffsetHours: -0.6,
      milestoneCount: 2,
    },
    {
      reference: 'MP-48240',
      consignmentDesc: 'Labels and cutting dies',
      pieces: 14,
      weightKg: 265,
      specialInstructions:
        'Keep dry. Call each site 20 minutes before you arrive.',
      journeyId: LINKED_JOURNEY_ID,
      pickups: ['leeds', 'sheffield'],
      deliveries: ['nottingham', 'derby', 'birmingham'],
      startOffsetHours: 23,
      milestoneCount: 0,
    },
    {
      reference: 'MP-48256',
      consignmentDesc: 'Gearbox, crated',
      pieces: 1,
      weightKg: 180,
      specialInstructions: 'Forklift at both ends.',
      pickups: ['manchester'],
      deliveries: ['leeds'],
      startOffsetHours: 3,
    },
    {
      reference: 'MP-48261',
      consignmentDesc: 'Stage lighting in flight cases',
      pieces: 6,
      weightKg: 520,
      pickups: ['london'],
      deliveries: ['bristol'],
      startOffsetHours: 47,
    },
  ],
  loadAlerts: [
    {
      fromText: 'Ashford TN24',
      toText: 'Lille, France',
      weightKg: 950,
      collectOffsetHours: 72,
    },
    {
      fromText: 'Avonmouth BS11',
      toText: 'Coventry CV6',
      weightKg: 640,
      collectOffsetHours: 51,
    },
    {
      fromText: 'Walsall WS2',
      toText: 'Watford WD24',
      weightKg: 75,
      collectOffsetHours: 27,
    },
    {
      fromText: 'Salford M5',
      toText: 'Bradford BD4',
      weightKg: 180,
      collectOffsetHours: 3,
    },
  ],
};

export const EUROPEAN_DRIVER: SampleDriver = {
  login: DRIVER_LOGINS.european,
  account: {
    companyName: 'Wójcik Transport',
    country: 'PL',
    vehicleType: 'luton',
  },
  availability: 'extended',
  journeys: [
    {
      id: createId(),
      origin: TOWNS.hamburg,
      destination: TOWNS.poznan,
      departOffsetHours: 46,
      capacityKg: 1000,
      capacityPallets: 6,
    },
  ],
  bookings: [
    {
      reference: 'MP-48171',
      consignmentDesc: 'Shop display units',
      pieces: 8,
      weightKg: 610,
      pickups: ['london'],
      deliveries: ['paris'],
      startOffsetHours: -28,
      milestoneCount: 4,
    },
    {
      reference: 'MP-48225',
      consignmentDesc: 'Conveyor drive motors',
      pieces: 4,
      weightKg: 880,
      specialInstructions: 'Scan the signed CMR at delivery.',
      pickups: ['lille'],
      deliveries: ['cologne'],
      startOffsetHours: -0.2,
      milestoneCount: 1,
    },
    {
      reference: 'MP-48259',
      consignmentDesc: 'Hydraulic valve blocks',
      pieces: 2,
      weightKg: 430,
      pickups: ['cologne'],
      deliveries: ['hamburg'],
      startOffsetHours: 22,
    },
  ],
  loadAlerts: [
    {
      fromText: 'Lübeck, Germany',
      toText: 'Łódź, Poland',
      weightKg: 720,
      collectOffsetHours: 48,
    },
  ],
};

export const OTHER_DRIVERS: SampleDriver[] = [
  {
    login: DRIVER_LOGINS.empty,
    account: {
      companyName: 'Rahman Same Day',
      country: 'GB',
      vehicleType: 'small_van',
    },
  },
  {
    login: DRIVER_LOGINS.pending,
    account: {
      companyName: 'Okafor Express',
      country: 'GB',
      vehicleType: 'swb_van',
      approved: false,
    },
  },
  {
    login: createTestLogin('Callum Reid'),
    account: {
      companyName: 'Reid Haulage',
      country: 'GB',
      vehicleType: 'rigid_18t',
    },
    availability: 'available',
    coordinates: SITES.glasgow,
  },
  {
    login: createTestLogin('Bethan Pryce'),
    account: {
      companyName: 'Pryce Light Freight',
      country: 'GB',
      vehicleType: 'mwb_van',
    },
    coordinates: SITES.bristol,
  },
  {
    login: createTestLogin('Lukas Brandt'),
    account: {
      companyName: 'Brandt Kurierdienst',
      country: 'DE',
      vehicleType: 'rigid_7_5t',
    },
    availability: 'extended',
    coordinates: SITES.cologne,
  },
  {
    login: createTestLogin('Manon Lefèvre'),
    account: {
      companyName: 'Lefèvre Messagerie',
      country: 'FR',
      vehicleType: 'xlwb_van',
    },
    availability: 'available',
    coordinates: SITES.lille,
  },
];
