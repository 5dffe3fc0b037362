import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../harness/createTestDevice';
import { countRows } from '../harness/databaseQueries';
import { renderApp } from '../harness/renderApp';
import { addPassage, addSessions } from '../harness/seedData';
import { openTab, pressControl, readAloud } from '../harness/userActions';

const PAYWALL_HEADING = { name: 'Read as much as you like' };

async function launchWithSessions(sessionCount) {
  const device = await createTestDevice();
  await addSessions(device, await addPassage(device), sessionCount);
  return renderApp(device);
}

async function openSpanishLibrary() {
  await renderApp();
  await openTab('Library');
  await pressControl('English');
  await pressControl('Spanish', 'radio');
}

async function buyPremium() {
  await openTab('Settings');
  await pressControl(/^Readlark Premium/);
  await pressControl('Buy');
}

describe('weekly limit', () => {
  test('opens the Paywall instead of the microphone after five counted sessions', async () => {
    const device = await launchWithSessions(5);
    await pressControl(/^Cat story/);

    await pressControl('Read');

    expect(screen.getByRole('heading', PAYWALL_HEADING)).toBeOnTheScreen();
    expect(screen.getByText(/^You have used your 5 free sessions/)).toBeOnTheScreen();
    expect(device.recognizer.activeOptions).toBeNull();
  });

  test('allows a fifth session, but not Practise again after it', async () => {
    const device = await launchWithSessions(4);
    await pressControl(/^Cat story/);
    await readAloud(device, 'the cat sat');

    await pressControl('Practise again');
    await pressControl('Read');

    expect(countRows(device, 'sessions')).toBe(5);
    expect(screen.getByRole('heading', PAYWALL_HEADING)).toBeOnTheScreen();
  });
});

describe('library lock', () => {
  test.each(['Un gato con tres nombres', 'La luna en el cubo'])(
    'opens the free item "%s" for practice',
    async (title) => {
      await openSpanishLibrary();

      await pressControl(new RegExp(`^${title}`));

      expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Read' })).toBeEnabled();
    },
  );

  test('opens the Paywall for the third item', async () => {
    await openSpanishLibrary();

    await pressControl(/^En el mercado/);

    expect(screen.getByRole('heading', PAYWALL_HEADING)).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  test('removes the session counter', async () => {
    await launchWithSessions(5);

    await buyPremium();

    await openTab('My Texts');
    await pressControl(/^Cat story/);
    expect(screen.getByText('English · UK')).toBeOnTheScreen();
    expect(screen.queryByText(/left this week/)).toBeNull();
  });

  test('unlocks the older history', async () => {
    await launchWithSessions(5);
    await openTab('Progress');

    await pressControl('See them with Premium');
    await pressControl('Buy');

    expect(screen.getAllByRole('button', { name: /^Cat story, Today/ })).toHaveLength(5);
    expect(screen.queryByText('Your older sessions are safe')).toBeNull();
  });

  test('adds the recording to a new session', async () => {
    const device = await launchWithSessions(5);
    await buyPremium();
    await openTab('My Texts');
    await pressControl(/^Cat story/);

    await readAloud(device, 'the cat sat');

    expect(screen.getByRole('button', { name: 'Play your recording' })).toBeEnabled();
  });
});
