import { act, renderHook } from '@testing-library/react-native';
import {
  createPlainPattern,
  renderFrame,
} from '../../../../test/support/generated-images';
import { consoleLogger } from '../../../core/utils/console-logger.util';
import { ServicesContext } from '../../../shared/context/services.context';
import { MIN_IDLE_MS, useLiveOutline } from './use-live-outline.hook';

const FRAME = renderFrame(createPlainPattern(90));
const services = { logger: consoleLogger };

function renderOutline(readFrame) {
  const cameraRef = { current: { readFrame } };
  return renderHook(isEnabled => useLiveOutline(cameraRef, isEnabled), {
    initialProps: true,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('idles between frames', async () => {
  const readFrame = jest.fn().mockResolvedValue(FRAME);
  renderOutline(readFrame);

  await advanceTime(2.5 * MIN_IDLE_MS);

  expect(readFrame).toHaveBeenCalledTimes(3);
});

it('requests no frame while one is outstanding', async () => {
  const readFrame = jest.fn(() => new Promise(() => {}));
  renderOutline(readFrame);

  await advanceTime(10 * MIN_IDLE_MS);

  expect(readFrame).toHaveBeenCalledTimes(1);
});

it('stops reading frames when it is disabled', async () => {
  const readFrame = jest.fn().mockResolvedValue(FRAME);
  const { rerender } = renderOutline(readFrame);
  await advanceTime(1);

  rerender(false);
  await advanceTime(10 * MIN_IDLE_MS);

  expect(readFrame).toHaveBeenCalledTimes(1);
});
