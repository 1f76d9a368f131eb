import { buildLoadAlert } from '../../../../test/support/builders';
import { listLoadAlerts } from './load-alert-list.util';

/** Oldest first; each id is the index. */
const ALERTS = (['saved', 'new', 'deleted', 'saved', 'new'] as const).map(
  (status, index) =>
    buildLoadAlert({ id: String(index), status, receivedAt: new Date(index) }),
);

describe('listLoadAlerts', () => {
  it('merges the given statuses, newest first', () => {
    const alerts = listLoadAlerts(ALERTS, ['new', 'saved'], []);

    expect(alerts.map(alert => alert.id)).toEqual(['4', '3', '1', '0']);
  });

  it('ends at the oldest alert of a status that has more pages', () => {
    const alerts = listLoadAlerts(ALERTS, ['new', 'saved'], ['new']);

    expect(alerts.map(alert => alert.id)).toEqual(['4', '3', '1']);
  });
});
