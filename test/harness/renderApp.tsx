import { act, render, screen } from '@testing-library/react-native';

import { App } from '../../app/App';
import { resetAppState } from '../native/appState';
import { createTestDevice, START_DATE } from './createTestDevice';

/** Each pass renders once: a new screen, then the result of its query, then those of its children. */
const RENDER_PASS_COUNT = 4;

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
  // A zero timeout that is set while the fake timers run is due 1 ms later.
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass += 1)
    await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Launches the app on `device`, or on a new device, and returns the device. */
export async function renderApp(device) {
  const services = device ?? (await createTestDevice());
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  await advanceTime();
  return services;
}

/** Launches the app again on a copy of the data on `device`, so that no clean-up code affects it. */
export async function relaunchAfterCrash(device) {
  const copy = await createTestDevice({ databaseFile: device.connection.sqlite.export() });
  device.keyValueStorage.values.forEach((value, key) =>
    copy.keyValueStorage.values.set(key, value),
  );
  device.fileStorage.urisByPath.forEach((uri, path) => copy.fileStorage.urisByPath.set(path, uri));
  device.fileStorage.temporaryUris.forEach((uri) => copy.fileStorage.addTemporaryFile(uri));
  screen.unmount();
  await advanceTime();
  return renderApp(copy);
}
