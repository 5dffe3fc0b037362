import { act, render, screen } from '@testing-library/react-native';

import { App } from '../../app/App';
import { resetAppState } from '../native/appState';
import { createTestDevice, START_DATE } from './createTestDevice';

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({
    now: START_DATE,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  resetAppState();
});

/** Runs `event`, advances the clock and the timers, and waits for the work that follows. */
export async function advanceTime(durationMs = 0, event = () => {}) {
  await act(async () => {
    event();
    await jest.advanceTimersByTimeAsync(durationMs);
  });
  // A screen that has just mounted starts its queries only after the first pass.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Launches the app on `device`, or on a new device, and returns the device. */
export async function renderApp(device) {
  const services = device ?? (await createTestDevice());
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  await advanceTime();
  return services;
}
