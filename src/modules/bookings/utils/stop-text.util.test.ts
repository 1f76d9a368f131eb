import {
  BASE_TIME,
  buildStop,
  getTimeAtMinute,
} from '../../../../test/support/builders';
import { buildLocalBooking } from '../../../../test/support/booking-fixtures';
import {
  describeDueTime,
  describeEta,
  formatAddress,
  formatTimeOnSite,
} from './stop-text.util';

const NOW = new Date(2027, 0, 8, 10, 42, 30);

it.each([
  [new Date(2027, 0, 8, 11, 25), 'ETA 11:25 · in 43 min', false],
  [new Date(2027, 0, 8, 10, 42), 'ETA 10:42 · now', false],
  [new Date(2027, 0, 8, 10, 41), 'ETA 10:41 · passed', true],
  [new Date(2027, 0, 9, 6, 0), 'ETA 06:00 tomorrow', false],
])('describes the ETA %s as "%s"', (etaAt, text, hasPassed) => {
  expect(describeEta(etaAt, NOW)).toEqual({ text, hasPassed });
});

it.each([
  [0, 'Pickup · late, was due 10:00'],
  [1, 'Pickup · due by 10:00'],
])(
  'describes a past due time after %i milestones as "%s"',
  (milestoneCount, expectedText) => {
    const stop = buildStop({ dueAt: new Date(2027, 0, 8, 10, 0) });

    expect(
      describeDueTime(buildLocalBooking(milestoneCount), stop, NOW).text,
    ).toBe(expectedText);
  },
);

it.each([
  ['before arrival', 0, {}, null],
  ['on site', 1, {}, '1 h 15 min'],
  ['after completion', 2, {}, '10 min'],
  ['after a cancellation on site', 1, { cancelledAt: BASE_TIME }, null],
])(
  'formats the time on site %s',
  (_case, milestoneCount, overrides, expected) => {
    const booking = buildLocalBooking(milestoneCount, overrides);

    expect(formatTimeOnSite(booking, buildStop(), getTimeAtMinute(75))).toBe(
      expected,
    );
  },
);

it('keeps a UK postcode on one line', () => {
  expect(
    formatAddress(buildStop({ address: '3 Stanier Way, Derby DE21 6BF' })),
  ).toBe('3 Stanier Way, Derby DE21\u00A06BF');
});
