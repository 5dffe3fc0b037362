import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function openTab(name) {
  return press(name, 'tab');
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Delivers `transcript` as a partial recognition result. */
export function sayWords(device, transcript) {
  return advanceTime(0, () => device.recognizer.emitTranscript(transcript));
}

/** Taps Read, says `transcript`, and taps Stop `durationSec` seconds later. */
export async function readAloud(device, transcript, durationSec = 12) {
  await press('Read');
  await sayWords(device, transcript.split(' ')[0]);
  await advanceTime(durationSec * 1000);
  await sayWords(device, transcript);
  await press('Stop');
}
