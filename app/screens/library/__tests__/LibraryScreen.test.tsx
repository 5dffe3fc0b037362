import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../../test/harness/createTestDevice';
import { countRows } from '../../../../test/harness/databaseQueries';
import { grantPremium, revokePremium } from '../../../../test/harness/deviceState';
import { renderApp } from '../../../../test/harness/renderApp';
import { addLibraryPassage, addSession } from '../../../../test/harness/seedData';
import { openTab, pressControl, readAloud } from '../../../../test/harness/userActions';
import { reopenApp } from '../../../../test/harness/reopenApp';

const FREE_CARD = /^The Cat with Two Names/;
const PREMIUM_CARD = /^One Small Seed/;

async function openLibrary(device) {
  const services = await renderApp(device);
  await openTab('Library');
  return services;
}

function listCardLabels() {
  return screen
    .getAllByRole('button', { name: /, \d+ (words|characters)/ })
    .map((card) => card.props.accessibilityLabel);
}

function listLockStates() {
  return listCardLabels().map((label) => label.endsWith(', locked'));
}

test('starts on the beginner passages of the practice language', async () => {
  const device = await createTestDevice();
  await device.keyValueStorage.setItem('settings', '{"practiceLanguage":"es"}');

  await openLibrary(device);

  expect(screen.getByRole('radio', { name: 'Beginner' })).toBeChecked();
  expect(listCardLabels()[0]).toBe('Un gato con tres nombres, 53 words');
});

test('filters by language without changing the practice language', async () => {
  const device = await openLibrary();

  await pressControl('English');
  await pressControl('Chinese', 'radio');

  expect(listCardLabels()).toEqual(Array(8).fill(expect.stringMatching(/\d+ characters/)));
  expect(device.keyValueStorage.values.has('settings')).toBe(false);
});

test('follows a change of the practice language', async () => {
  await openLibrary();

  await openTab('Settings');
  await pressControl(/^Practice language/);
  await pressControl('Spanish', 'radio');
  await openTab('Library');

  expect(listCardLabels()[0]).toMatch(/^Un gato con tres nombres/);
});

test.each([
  ['Beginner', 'The Cat with Two Names'],
  ['Intermediate', 'The Lighthouse Answers'],
  ['Advanced', 'The Clockmaker’s Minute'],
])('locks all but the first two %s passages', async (level, firstTitle) => {
  await openLibrary();

  await pressControl(level, 'radio');

  expect(listCardLabels()[0]).toContain(firstTitle);
  expect(listLockStates()).toEqual([false, false, ...Array(6).fill(true)]);
});

test('locks nothing with Premium', async () => {
  const device = await createTestDevice();
  grantPremium(device);

  await openLibrary(device);

  expect(listLockStates()).toEqual(Array(8).fill(false));
});

test('shows the best score, not the latest', async () => {
  const device = await createTestDevice();
  const passage = await addLibraryPassage(device, 'en-beginner-1');
  await addSession(device, passage, { missedTokenIndexes: [1, 2, 3] });
  await addSession(device, passage, { missedTokenIndexes: [1, 2, 3, 4, 5, 6] });

  await openLibrary(device);

  expect(listCardLabels()[0]).toBe('The Cat with Two Names, 60 words, best score 95%');
});

test('shows a score as soon as the reading is done', async () => {
  const device = await createTestDevice();
  const { text } = await addLibraryPassage(device, 'en-beginner-1');
  await openLibrary(device);
  await pressControl(FREE_CARD);

  await readAloud(device, text.split(/\s+/).slice(0, 6).join(' '));
  await pressControl('Done');

  expect(listCardLabels()[0]).toMatch(/best score 10%$/);
});

test('stores one passage however often an item is opened', async () => {
  const device = await openLibrary();

  await pressControl(FREE_CARD);
  await pressControl('Back');
  await pressControl(FREE_CARD);

  expect(countRows(device, 'passages')).toBe(1);
});

test('does not list an opened item in My Texts', async () => {
  const device = await createTestDevice();
  await addSession(device, await addLibraryPassage(device, 'en-beginner-1'));

  await renderApp(device);

  expect(screen.getByText('Scan or paste your first text')).toBeOnTheScreen();
});

test('explains a passage that cannot be stored', async () => {
  const device = await openLibrary();
  await device.connection.execAsync('PRAGMA query_only = ON');

  await pressControl(FREE_CARD);

  expect(screen.getByText(/^That passage did not open/)).toBeOnTheScreen();
});

describe('after Premium lapses', () => {
  async function openPremiumPassage() {
    const device = await createTestDevice();
    grantPremium(device);
    const passage = await addLibraryPassage(device, 'en-beginner-3');
    await openLibrary(device);
    await pressControl(PREMIUM_CARD);
    return { device, firstWords: passage.text.split(/\s+/).slice(0, 3).join(' ') };
  }

  function endPremium(device) {
    revokePremium(device);
    return reopenApp();
  }

  test('locks a passage that is open', async () => {
    const { device } = await openPremiumPassage();

    await endPremium(device);

    expect(screen.getByText('Premium opens every passage in the Library.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Read' })).toBeNull();
  });

  test('locks the card of a passage that was opened before', async () => {
    const { device } = await openPremiumPassage();
    await pressControl('Back');
    await endPremium(device);

    await pressControl(PREMIUM_CARD);

    expect(screen.getByRole('button', { name: 'Buy' })).toBeOnTheScreen();
  });

  test.each(['Practise again', /^Continue from here/])(
    'locks the route through %s on a fresh result',
    async (buttonName) => {
      const { device, firstWords } = await openPremiumPassage();
      await readAloud(device, firstWords);
      await endPremium(device);

      await pressControl(buttonName);

      expect(screen.getByText('Premium opens every passage in the Library.')).toBeOnTheScreen();
    },
  );
});
