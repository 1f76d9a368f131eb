import fc from 'fast-check';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/duration';
import * as invariants from './model/invariants';
import { runSchedule } from './model/run-schedule';
import { scheduleArbitrary, type Step } from './model/schedule';

const SCHEDULE_COUNT = Number(process.env.MILEPOST_SCHEDULE_COUNT ?? 300);
const SEED = Number(process.env.MILEPOST_SCHEDULE_SEED ?? 1);

type InvariantName = keyof typeof invariants;

/** The tests generate the same schedules, so each schedule runs once and is checked against every invariant. */
const violationsBySchedule = new Map<string, Record<InvariantName, string[]>>();

async function findViolations(schedule: Step[]) {
  const key = JSON.stringify(schedule);
  if (!violationsBySchedule.has(key)) {
    const { phone, driverResults } = await runSchedule(schedule);
    const violations = Object.entries(invariants).map(
      ([name, checkInvariant]) => [
        name,
        driverResults.flatMap(result => checkInvariant(phone, result)),
      ],
    );
    violationsBySchedule.set(key, Object.fromEntries(violations));
  }
  return violationsBySchedule.get(key);
}

function assertNoViolations(invariantName: InvariantName) {
  return fc.assert(
    fc.asyncProperty(scheduleArbitrary, async schedule => {
      const violations = await findViolations(schedule);

      expect(violations[invariantName]).toEqual([]);
    }),
    {
      seed: SEED,
      numRuns: SCHEDULE_COUNT,
      unbiased: true,
      includeErrorInReport: true,
    },
  );
}

jest.setTimeout(MINUTE_MS + SCHEDULE_COUNT * SECOND_MS);
jest.useFakeTimers();

it('stores each confirmed action on the server once, or shows it as failed or discarded', () =>
  assertNoViolations('findDeliveryViolations'));

it('fails no write because of the network, the disk or a kill', () =>
  assertNoViolations('findUnjustifiedFailures'));

it('sends acceptances, milestones, PODs and messages in the order of their confirmation', () =>
  assertNoViolations('findOrderViolations'));

it('never moves the displayed state backwards', () =>
  assertNoViolations('findRegressions'));

it('clears every badge once the faults end', () =>
  assertNoViolations('findRemainingBadges'));

it('shows what the server holds once the faults end', () =>
  assertNoViolations('findDivergentRecords'));

it('never shows or sends the work of another driver', () =>
  assertNoViolations('findIsolationViolations'));
