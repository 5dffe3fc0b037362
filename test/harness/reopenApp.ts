import { setAppState } from '../native/appState';
import { advanceTime } from './renderApp';

/** Sends the app to the background, and returns it to the foreground `durationMs` later. */
export async function reopenApp(durationMs = 0) {
  await advanceTime(0, () => setAppState('background'));
  jest.setSystemTime(Date.now() + durationMs);
  await advanceTime(0, () => setAppState('active'));
}
