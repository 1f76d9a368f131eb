import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { buildLoadAlert } from '../../../../test/support/builders';
import {
  openTestSession,
  type SessionFixture,
} from '../../../../test/support/test-session';
import { createQueryClient } from '../../../config/query-client';
import { MINUTE_MS, SECOND_MS } from '../../../domain/duration';
import { loadAlertCollection } from '../../../domain/load-alert';
import { ServicesContext } from '../../../shared/context/services.context';
import { SessionContext } from '../../../shared/context/session.context';
import { setLoadAlertStatus } from '../repositories/load-alert.repository';
import { useLoadAlertSync } from './use-load-alert-sync.hook';

let fixture: SessionFixture;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await openTestSession();
  await fixture.downloadRecords(loadAlertCollection, [buildLoadAlert()]);
  const queryClient = createQueryClient();
  renderHook(useLoadAlertSync, {
    wrapper: ({ children }) => (
      <ServicesContext value={fixture.services}>
        <SessionContext value={fixture.session}>
          <QueryClientProvider client={queryClient}>
            {children}
          </QueryClientProvider>
        </SessionContext>
      </ServicesContext>
    ),
  });
});

afterEach(() => jest.useRealTimers());

async function deleteAlertAndAdvanceClock(durationMs: number) {
  await act(async () => {
    await setLoadAlertStatus(fixture.session, 'alert-1', 'deleted');
    await jest.advanceTimersByTimeAsync(0);
  });
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function getStoredAlerts() {
  return fixture.session.records.getRecords(loadAlertCollection);
}

describe('useLoadAlertSync', () => {
  it('keeps a deleted alert while Undo is offered', async () => {
    await deleteAlertAndAdvanceClock(10 * SECOND_MS);

    expect(getStoredAlerts()).toMatchObject([
      { status: 'deleted', syncState: 'synced' },
    ]);
  });

  it('prunes a deleted alert after that', async () => {
    await deleteAlertAndAdvanceClock(MINUTE_MS);

    expect(getStoredAlerts()).toEqual([]);
  });

  it('keeps an alert whose deletion is unsent', async () => {
    fixture.network.setMode('offline');

    await deleteAlertAndAdvanceClock(MINUTE_MS);

    expect(getStoredAlerts()).toMatchObject([
      { status: 'deleted', syncState: 'pending' },
    ]);
  });
});
