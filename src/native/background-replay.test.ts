import { AppState, Platform } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import {
  BACKGROUND_REPLAY_TIMEOUT_MS,
  registerBackgroundReplay,
} from './background-replay';

jest.mock('react-native-background-geolocation', () => ({
  startBackgroundTask: jest.fn(),
  stopBackgroundTask: jest.fn(),
}));

const TASK_ID = 7;
const { startBackgroundTask, stopBackgroundTask } = BackgroundGeolocation;

/** Returns the function that finishes the replay. */
async function changeAppState(
  appState,
  { platform = 'ios', status = 'signed-in' } = {},
) {
  jest.replaceProperty(Platform, 'OS', platform);
  let finishReplay;
  const replay = new Promise(resolve => (finishReplay = resolve));
  const session = { queue: { replay: () => replay } };
  registerBackgroundReplay({
    logger: { logError: jest.fn() },
    sessions: { getState: () => ({ status, session }) },
  });
  AppState.addEventListener.mock.lastCall?.[1](appState);
  await jest.advanceTimersByTimeAsync(0);
  return finishReplay;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  startBackgroundTask.mockResolvedValue(TASK_ID);
});

afterEach(() => jest.useRealTimers());

it('holds a background task while the queues replay', async () => {
  await changeAppState('background');

  expect(startBackgroundTask).toHaveBeenCalledTimes(1);
  expect(stopBackgroundTask).not.toHaveBeenCalled();
});

it('ends the task when the replay finishes', async () => {
  const finishReplay = await changeAppState('background');

  finishReplay();
  await jest.advanceTimersByTimeAsync(0);

  expect(stopBackgroundTask).toHaveBeenCalledWith(TASK_ID);
});

it('ends the task when the replay times out', async () => {
  await changeAppState('background');

  await jest.advanceTimersByTimeAsync(BACKGROUND_REPLAY_TIMEOUT_MS);

  expect(stopBackgroundTask).toHaveBeenCalledWith(TASK_ID);
});

it.each([
  ['while a system prompt covers the app', 'inactive', {}],
  ['without a session', 'background', { status: 'signed-out' }],
  ['on Android', 'background', { platform: 'android' }],
])('starts no task %s', async (_description, appState, options) => {
  await changeAppState(appState, options);

  expect(startBackgroundTask).not.toHaveBeenCalled();
});
