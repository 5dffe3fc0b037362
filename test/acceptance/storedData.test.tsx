import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { Rect } from 'react-native-svg';

import { createTestDevice, START_DATE } from '../harness/createTestDevice';
import { countRows, selectRows } from '../harness/databaseQueries';
import { grantPremium } from '../harness/deviceState';
import { renderApp } from '../harness/renderApp';
import { addPassage, addSession, addSessions } from '../harness/seedData';
import { confirmDeletion, openTab, pressControl, readAloud } from '../harness/userActions';

async function deleteAllData() {
  await openTab('Settings');
  await pressControl('Delete all data');
  await pressControl('Delete everything');
}

async function launchWithPassage({ isPremium }) {
  const device = await createTestDevice();
  if (isPremium) grantPremium(device);
  await addPassage(device);
  return renderApp(device);
}

describe('progress', () => {
  test('shows a streak of three and three shaded cells after three consecutive days', async () => {
    const device = await createTestDevice();
    const passage = await addPassage(device);
    for (const dayCount of [2, 1, 0])
      await addSession(device, passage, { endDate: subDays(START_DATE, dayCount) });
    await renderApp(device);

    await openTab('Progress');

    const heatmap = screen.getByRole('img', { name: '3 sessions on 3 days in the last 12 weeks' });
    const fills = heatmap.findAllByType(Rect).map((cell) => cell.props.fill);
    expect(fills.filter((fill) => fill !== fills[0])).toHaveLength(3);
    expect(screen.getAllByText('3 days')).toHaveLength(2);
  });
});

describe('Delete all data', () => {
  test('returns My Texts and Progress to their empty states', async () => {
    const device = await createTestDevice();
    await addSession(device, await addPassage(device));
    await renderApp(device);
    await openTab('Progress');

    await deleteAllData();

    await openTab('My Texts');
    expect(screen.getByText('Scan or paste your first text')).toBeOnTheScreen();
    await openTab('Progress');
    expect(screen.getByText('Finish a session to see progress.')).toBeOnTheScreen();
  });

  test('does not restore the sessions used this week', async () => {
    const device = await createTestDevice();
    await addSessions(device, await addPassage(device), 2);
    await renderApp(device);

    await deleteAllData();

    expect(screen.getByText('3 of 5 free sessions left this week')).toBeOnTheScreen();
  });
});

describe('recordings', () => {
  test('are not made without Premium', async () => {
    const device = await launchWithPassage({ isPremium: false });
    await pressControl(/^Cat story/);

    await pressControl('Read');

    expect(device.recognizer.activeOptions).toMatchObject({ shouldRecord: false });
  });

  test('move from the cache to app storage with their session', async () => {
    const device = await launchWithPassage({ isPremium: true });
    await pressControl(/^Cat story/);

    await readAloud(device, 'the cat sat');

    const [{ recordingPaths }] = await selectRows(device, 'SELECT recordingPaths FROM sessions');
    expect(JSON.parse(recordingPaths)).toEqual([expect.stringMatching(/^recordings\//)]);
    expect(device.fileStorage.listFiles()).toEqual(JSON.parse(recordingPaths));
    expect(device.fileStorage.temporaryUris.size).toBe(0);
  });

  test('are deleted with a discarded session', async () => {
    const device = await launchWithPassage({ isPremium: true });
    await pressControl(/^Cat story/);

    await pressControl('Read');
    await pressControl('Stop');

    expect(countRows(device, 'sessions')).toBe(0);
    expect(device.fileStorage.listFiles()).toEqual([]);
    expect(device.fileStorage.temporaryUris.size).toBe(0);
  });

  test('are deleted with their passage, and only with that one', async () => {
    const device = await createTestDevice();
    await addSession(device, await addPassage(device, { title: 'Kept' }), { hasRecording: true });
    const keptPaths = device.fileStorage.listFiles();
    await addSession(device, await addPassage(device), { hasRecording: true });
    await renderApp(device);

    await pressControl('Delete Cat story');
    await confirmDeletion();

    expect(keptPaths).toHaveLength(1);
    expect(device.fileStorage.listFiles()).toEqual(keptPaths);
  });
});
