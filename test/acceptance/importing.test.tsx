import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { countRows } from '../harness/databaseQueries';
import { renderApp } from '../harness/renderApp';
import { chooseSource, pressControl, typeText } from '../harness/userActions';

const FORTY_WORDS = 'Every morning the baker opens his shop before sunrise, smiling. '.repeat(4);

test('lists a pasted text under the default title', async () => {
  await renderApp();

  await chooseSource('Paste');
  await typeText('Text', FORTY_WORDS);
  await pressControl('Save');

  expect(
    await screen.findAllByRole('button', { name: /^Text 13 Jan 2027, English, 40 words/ }),
  ).toHaveLength(1);
});

test('explains a denied camera, offers Settings and creates no passage', async () => {
  const device = await renderApp();
  device.imageSource.outcome = 'permissionDenied';

  await chooseSource('Camera');
  await pressControl('Open Settings');

  expect(screen.getByText(/needs the camera to see your page/)).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(countRows(device, 'passages')).toBe(0);
});
