import * as v from 'valibot';
import type { Collection } from './collection';
import { idSchema, latitudeSchema, longitudeSchema } from './fields';
import type { Stop } from './stop';

const MILESTONE_TYPES = [
  'on_site_pickup',
  'loaded',
  'on_site_delivery',
  'pod',
] as const;

export type MilestoneType = (typeof MILESTONE_TYPES)[number];

export const MILESTONE_LABELS: Record<MilestoneType, string> = {
  on_site_pickup: 'On Site (pickup)',
  loaded: 'Loaded',
  on_site_delivery: 'On Site (delivery)',
  pod: 'POD',
};

/** The two milestones of each kind of stop. */
export const STOP_MILESTONES: Record<
  Stop['kind'],
  { arrival: MilestoneType; completion: MilestoneType }
> = {
  pickup: { arrival: 'on_site_pickup', completion: 'loaded' },
  delivery: { arrival: 'on_site_delivery', completion: 'pod' },
};

export const milestoneSchema = v.object({
  stopId: idSchema,
  type: v.picklist(MILESTONE_TYPES),
  occurredAt: v.date(),
});

export type Milestone = v.InferOutput<typeof milestoneSchema>;

const milestoneEventSchema = v.object({
  id: idSchema,
  driverId: idSchema,
  bookingId: idSchema,
  ...milestoneSchema.entries,
  lat: v.nullable(latitudeSchema),
  lng: v.nullable(longitudeSchema),
  fixCapturedAt: v.nullable(v.date()),
});

/** One phone's report of a milestone. Several events can report the same milestone. */
export type MilestoneEvent = v.InferOutput<typeof milestoneEventSchema>;

export const milestoneEventCollection: Collection<MilestoneEvent> = {
  path: 'milestoneEvents',
  schema: milestoneEventSchema,
};

/** Returns the milestone with the earliest `occurredAt` for each stop and type, oldest first. */
export function getEarliestMilestones<TMilestone extends Milestone>(
  milestones: readonly TMilestone[],
): TMilestone[] {
  const earliestByKey = new Map<string, TMilestone>();
  for (const milestone of [...milestones].sort(compareMilestones)) {
    const key = `${milestone.stopId}/${milestone.type}`;
    if (!earliestByKey.has(key)) {
      earliestByKey.set(key, milestone);
    }
  }
  return [...earliestByKey.values()];
}

export function findMilestone<TMilestone extends Milestone>(
  milestones: readonly TMilestone[],
  stopId: string,
  type: MilestoneType,
): TMilestone | undefined {
  return milestones.find(
    milestone => milestone.stopId === stopId && milestone.type === type,
  );
}

export function isStopCompleted(
  stop: Stop,
  milestones: readonly Milestone[],
): boolean {
  const { completion } = STOP_MILESTONES[stop.kind];
  return findMilestone(milestones, stop.id, completion) !== undefined;
}

function compareMilestones(first: Milestone, second: Milestone): number {
  return (
    first.occurredAt.getTime() - second.occurredAt.getTime() ||
    MILESTONE_TYPES.indexOf(first.type) - MILESTONE_TYPES.indexOf(second.type)
  );
}
