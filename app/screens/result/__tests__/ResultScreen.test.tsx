import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { createTestDevice } from '../../../../test/harness/createTestDevice';
import { selectRows } from '../../../../test/harness/databaseQueries';
import { grantPremium, revokePremium } from '../../../../test/harness/deviceState';
import { getAccuracyHeading } from '../../../../test/harness/practiceHelpers';
import { advanceTime, renderApp } from '../../../../test/harness/renderApp';
import { reopenApp } from '../../../../test/harness/reopenApp';
import { addPassage, addSession } from '../../../../test/harness/seedData';
import {
  confirmDeletion,
  openTab,
  pressControl,
  readAloud,
} from '../../../../test/harness/userActions';

/** Misses "mat", and does not reach the second sentence. */
const PARTIAL_READING = 'the cat sat on the';

async function launchApp({ isPremium = false, sessions = [] } = {}) {
  const device = await createTestDevice();
  if (isPremium) grantPremium(device);
  const passage = await addPassage(device);
  for (const options of sessions) await addSession(device, passage, options);
  return renderApp(device);
}

async function finishReading(options, transcript = PARTIAL_READING) {
  const device = await launchApp(options);
  await pressControl(/^Cat story/);
  await readAloud(device, transcript);
  return device;
}

async function openHistoryRow(rowName = /^Cat story/) {
  await openTab('Progress');
  await pressControl(rowName);
}

test('shows a free user the figures and missed words, but no report', async () => {
  await finishReading();

  expect(getAccuracyHeading('50.0%')).toBeOnTheScreen();
  for (const text of ['Good start!', '25', '0:12', 'mat', '4 words not reached'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByText('By sentence')).toBeNull();
  expect(screen.getByRole('button', { name: /^Get the full report/ })).toBeOnTheScreen();
});

test('adds the sentence scores and the repeatedly missed words with Premium', async () => {
  await finishReading({ isPremium: true, sessions: [{ missedTokenIndexes: [1, 5] }] });

  expect(screen.getByText('83%')).toBeOnTheScreen();
  expect(screen.getByText('Not reached')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /, missed \d/ })).toEqual([
    screen.getByRole('button', { name: 'mat, missed 2 times' }),
  ]);
});

test('marks a best score', async () => {
  await finishReading({ sessions: [{ missedTokenIndexes: [0, 1, 2, 3, 4, 5] }] });

  expect(screen.getByText('Your best yet!')).toBeOnTheScreen();
});

test.each([
  [[0, 1, 2, 3, 4, 5], 'Up 10.0 points since your last reading (40.0%).'],
  [[0, 1, 2, 3, 4], 'The same as your last reading (50.0%).'],
  [[0], 'Down 40.0 points since your last reading (90.0%).'],
])('reports the change from a reading that missed %j', async (missedTokenIndexes, message) => {
  await finishReading({ isPremium: true, sessions: [{}, { missedTokenIndexes }] });

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('opens the Word Sheet for a missed word, and says the word', async () => {
  const device = await finishReading();

  await pressControl('mat');

  expect(await screen.findByText('/mæt/')).toBeOnTheScreen();
  expect(device.synthesizer.activeUtterance).toMatchObject({ text: 'mat', language: 'en' });
});

test('shares the figures as text only', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await finishReading({ isPremium: true });

  await pressControl(/^Share with a teacher/);

  const lines = [
    'Readlark: Cat story',
    '13 January 2027',
    'Accuracy: 50.0% (5 of 10 words)',
    'Speed: 25 words a minute',
    'Missed words: mat',
  ];
  expect(share.mock.calls).toEqual([[{ message: lines.join('\n') }]]);
});

describe('Continue from here', () => {
  test('stores a new counted session over the remaining tokens', async () => {
    const device = await finishReading();

    await pressControl(/^Continue from here/);
    await readAloud(device, 'the dog ran');

    const query = 'SELECT tokenStart, tokenEnd, accuracy, allowanceWeek FROM sessions';
    expect(await selectRows(device, query)).toEqual([
      { tokenStart: 0, tokenEnd: 10, accuracy: 50, allowanceWeek: '2027-01-11' },
      { tokenStart: 6, tokenEnd: 10, accuracy: 75, allowanceWeek: '2027-01-11' },
    ]);
  });

  test('says where to start', async () => {
    await finishReading();

    await pressControl(/^Continue from here/);

    expect(await screen.findByText('Start at “The dog ran…”')).toBeOnTheScreen();
  });

  test('can return to the top of the passage', async () => {
    await finishReading();
    await pressControl(/^Continue from here/);

    await pressControl('Start from the top');
    await pressControl('Read');

    expect(screen.getByText('Listening · 0 of 10 words')).toBeOnTheScreen();
  });

  test('is not compared with a reading of the whole passage', async () => {
    const device = await finishReading({ isPremium: true });

    await pressControl(/^Continue from here/);
    await readAloud(device, 'the dog ran');

    expect(screen.getByText('Most words right!')).toBeOnTheScreen();
    expect(screen.queryByText(/your last reading/)).toBeNull();
  });
});

describe('Practise again', () => {
  test('is free on a fresh result', async () => {
    await finishReading();

    await pressControl('Practise again');

    expect(await screen.findByText(/4 of 5 left this week/)).toBeOnTheScreen();
  });

  test.each(['Practise again', /^Continue from here/])(
    'from History needs Premium through %s',
    async (buttonName) => {
      await launchApp({ sessions: [{ missedTokenIndexes: [6, 7, 8, 9] }] });
      await openHistoryRow();

      await pressControl(buttonName);

      expect(screen.getByRole('button', { name: 'Buy' })).toBeOnTheScreen();
    },
  );

  test('from History opens the passage with Premium', async () => {
    await launchApp({ isPremium: true, sessions: [{}] });
    await openHistoryRow();

    await pressControl('Practise again');

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });
});

describe('the recording', () => {
  test('plays and pauses', async () => {
    await finishReading({ isPremium: true });

    await pressControl('Play your recording');
    await advanceTime(2000);
    await pressControl('Pause your recording');
    await advanceTime(2000);

    expect(screen.getByText('0:02 / 0:31')).toBeOnTheScreen();
  });

  test('follows the seek bar', async () => {
    await finishReading({ isPremium: true });

    fireEvent(screen.getByLabelText('Position in your recording'), 'slidingComplete', 20);

    expect(screen.getByText('0:20 / 0:31')).toBeOnTheScreen();
  });

  test('pauses when a drill covers the result', async () => {
    await finishReading({ isPremium: true });
    await pressControl('Play your recording');

    await pressControl('Practise these');
    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Play your recording' })).toBeOnTheScreen();
  });

  test('is replaced by a notice if its file is missing', async () => {
    const { fileStorage } = await launchApp({
      isPremium: true,
      sessions: [{ hasRecording: true }],
    });
    fileStorage.deleteFiles(fileStorage.listFiles());

    await openHistoryRow();

    expect(screen.getByText('This recording is no longer on this device.')).toBeOnTheScreen();
  });
});

test('keeps the score and missed words of a deleted passage', async () => {
  await launchApp({ isPremium: true, sessions: [{ missedTokenIndexes: [1] }] });
  await pressControl('Delete Cat story');
  await confirmDeletion();

  await openHistoryRow();

  expect(getAccuracyHeading('90.0%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'cat' })).toBeOnTheScreen();
  expect(screen.getByText(/^This text has been deleted/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Practise again' })).toBeNull();
});

test('locks an open older result when Premium lapses', async () => {
  const sessions = [{ missedTokenIndexes: [1] }, {}, {}, {}];
  const device = await launchApp({ isPremium: true, sessions });
  await openHistoryRow(/^Cat story.* 90%$/);

  revokePremium(device);
  await reopenApp();

  expect(screen.getByText('Premium keeps every session in your history.')).toBeOnTheScreen();
  expect(screen.queryByText('90.0%')).toBeNull();
});
