import { screen } from '@testing-library/react-native';

import { createTestDevice } from './createTestDevice';
import { setPageText } from './deviceState';
import { advanceTime, renderApp } from './renderApp';
import { addPassage } from './seedData';
import { chooseSource, pressControl } from './userActions';

/** Launches the app with one pasted passage and opens it. `arrangeDevice` runs before the launch. */
export async function openPassage(passage = {}, arrangeDevice = (_device) => {}) {
  const device = await createTestDevice();
  await addPassage(device, passage);
  arrangeDevice(device);
  await renderApp(device);
  await pressControl(/^Cat story,/);
  return device;
}

/** Launches the app, photographs one page for each of `pageTexts`, saves them and opens them. */
export async function openPhotoPassage(pageTexts) {
  const device = await renderApp();
  for (const [index, text] of pageTexts.entries()) {
    setPageText(device, text);
    await (index === 0 ? chooseSource('Camera') : pressControl('Add another page'));
    await pressControl('Use this page');
  }
  await pressControl('Save');
  await pressControl(/^Text 13 Jan 2027,/);
  return device;
}

/** Returns the words whose label ends with `mark`: "correct", "being spoken" or "next". */
export function getMarkedWords(mark) {
  const pattern = new RegExp(`, ${mark}$`);
  return screen
    .queryAllByRole('button', { name: pattern })
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).replace(pattern, ''))
    .join(' ');
}

export function getSpokenTexts(device) {
  return device.synthesizer.utterances.map(({ text }) => text);
}

export function emitBoundary(device, charIndex) {
  return advanceTime(0, () => device.synthesizer.emitBoundary(charIndex));
}

export function finishUtterance(device) {
  return advanceTime(0, () => device.synthesizer.finishUtterance());
}

export function getAccuracyHeading(accuracy) {
  return screen.getByRole('heading', { name: `${accuracy} accuracy` });
}
