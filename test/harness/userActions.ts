import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function openTab(name) {
  return pressControl(name, 'tab');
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
  await pressControl('Read');
  await sayWords(device, transcript.split(' ')[0]);
  await advanceTime(durationSec * 1000);
  await sayWords(device, transcript);
  await pressControl('Stop');
}

export async function longPressButton(name) {
  fireEvent(await screen.findByRole('button', { name }), 'longPress');
  await advanceTime();
}

/** Delivers both taps before the app can render the first. */
export async function pressButtonTwice(name) {
  const button = await screen.findByRole('button', { name });
  await advanceTime(0, () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function chooseSource(source) {
  await pressControl('Add');
  await pressControl(new RegExp(`^${source},`));
}

/** Goes from My Texts to the Review of one photographed page. */
export async function scanPage() {
  await chooseSource('Camera');
  await pressControl('Use this page');
}

/** Taps Delete in the dialog that asks about one passage. */
export async function confirmDeletion() {
  const dialog = within(screen.getByLabelText(/^Delete “/));
  await advanceTime(0, () => fireEvent.press(dialog.getByRole('button', { name: 'Delete' })));
}
