/** The inputs of the callable Functions, which only a controller may call. */
import * as v from 'valibot';
import { bookingSchema, MAX_STOP_COUNT } from './booking';
import {
  createTextSchema,
  idSchema,
  isoDateSchema,
  MAX_NAME_LENGTH,
} from './fields';
import { loadAlertSchema } from './load-alert';
import { stopSchema } from './stop';
import { vehicleTypeSchema } from './vehicle';

export const FUNCTIONS_REGION = 'europe-west2';

/** `registerDriver` returns `{ driverId }`. */
export const registerDriverInputSchema = v.strictObject({
  email: v.pipe(
    v.string(),
    v.trim(),
    v.toLowerCase(),
    v.rfcEmail(),
    v.maxLength(254),
  ),
  /** Without a password the driver sets one through "Forgot password?". */
  password: v.optional(v.pipe(v.string(), v.minLength(8), v.maxLength(128))),
  name: createTextSchema(1, MAX_NAME_LENGTH),
  companyName: createTextSchema(1, MAX_NAME_LENGTH),
  country: v.pipe(
    v.string(),
    v.trim(),
    v.toUpperCase(),
    v.regex(/^[A-Z]{2}$/, 'must be an ISO 3166-1 alpha-2 code'),
    v.notValue('UK', 'must be GB for the United Kingdom'),
  ),
  vehicleType: vehicleTypeSchema,
  approved: v.optional(v.boolean(), false),
});

export const setDriverApprovalInputSchema = v.strictObject({
  driverId: idSchema,
  approved: v.boolean(),
});

const stopInputSchema = v.strictObject({
  ...v.omit(stopSchema, ['seq']).entries,
  dueAt: v.nullish(isoDateSchema, null),
  etaAt: v.nullish(isoDateSchema, null),
});

/** The caller chooses the booking and stop ids, so repeating a call is harmless. */
export const saveBookingInputSchema = v.strictObject({
  ...v.pick(bookingSchema, [
    'driverId',
    'reference',
    'consignmentDesc',
    'pieces',
    'weightKg',
  ]).entries,
  bookingId: idSchema,
  specialInstructions: v.optional(
    bookingSchema.entries.specialInstructions,
    '',
  ),
  journeyId: v.nullish(idSchema, null),
  stops: v.pipe(
    v.array(stopInputSchema),
    v.minLength(2),
    v.maxLength(MAX_STOP_COUNT),
  ),
});

export const cancelBookingInputSchema = v.strictObject({ bookingId: idSchema });

export const createLoadAlertInputSchema = v.strictObject({
  ...v.pick(loadAlertSchema, ['driverId', 'fromText', 'toText', 'weightKg'])
    .entries,
  loadAlertId: idSchema,
  collectAt: isoDateSchema,
});

export type RegisterDriverInput = v.InferInput<
  typeof registerDriverInputSchema
>;
export type SetDriverApprovalInput = v.InferInput<
  typeof setDriverApprovalInputSchema
>;
export type SaveBookingInput = v.InferInput<typeof saveBookingInputSchema>;
export type CancelBookingInput = v.InferInput<typeof cancelBookingInputSchema>;
export type CreateLoadAlertInput = v.InferInput<
  typeof createLoadAlertInputSchema
>;
