import * as v from 'valibot';

export const VEHICLE_TYPES = [
  'small_van',
  'swb_van',
  'mwb_van',
  'lwb_van',
  'xlwb_van',
  'luton',
  'rigid_7_5t',
  'rigid_18t',
  'rigid_26t',
  'artic',
] as const;

export type VehicleType = (typeof VEHICLE_TYPES)[number];

export const vehicleTypeSchema = v.picklist(VEHICLE_TYPES);

export const VEHICLE_LABELS: Record<VehicleType, string> = {
  small_van: 'Small van',
  swb_van: 'SWB van',
  mwb_van: 'MWB van',
  lwb_van: 'LWB van',
  xlwb_van: 'XLWB van',
  luton: 'Luton',
  rigid_7_5t: '7.5 t',
  rigid_18t: '18 t',
  rigid_26t: '26 t',
  artic: 'Artic',
};
