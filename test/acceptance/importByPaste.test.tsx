import { screen } from '@testing-library/react-native';

import { renderApp } from '../harness/renderApp';
import { press, typeText } from '../harness/userActions';

const FORTY_WORDS = 'Every morning the baker opens his shop before sunrise, smiling. '.repeat(4);

test('lists a pasted text under the default title', async () => {
  await renderApp();

  await press('Add');
  await press(/^Paste,/);
  await typeText('Text', FORTY_WORDS);
  await press('Save');

  expect(
    await screen.findAllByRole('button', { name: /^Text 13 Jan 2027, English, 40 words/ }),
  ).toHaveLength(1);
});
