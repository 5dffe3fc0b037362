import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';
import { Circle, Polyline } from 'react-native-svg';

import { createTestDevice, START_DATE } from '../../../../test/harness/createTestDevice';
import { grantPremium, revokePremium } from '../../../../test/harness/deviceState';
import { getAccuracyHeading } from '../../../../test/harness/practiceHelpers';
import { advanceTime, renderApp } from '../../../../test/harness/renderApp';
import { reopenApp } from '../../../../test/harness/reopenApp';
import { addPassage, addSession } from '../../../../test/harness/seedData';
import { openTab, pressControl, sayWords } from '../../../../test/harness/userActions';

const HISTORY_ROW = { name: /^Cat story, / };

/** Each of `sessions`, oldest first, has its age in days and the tokens that it missed. */
async function openProgress(sessions, { isPremium = false } = {}) {
  const device = await createTestDevice();
  if (isPremium) grantPremium(device);
  const passage = await addPassage(device);
  for (const { ageDays = 0, ...options } of sessions)
    await addSession(device, passage, { ...options, endDate: subDays(START_DATE, ageDays) });
  await renderApp(device);
  await openTab('Progress');
  return device;
}

function createSessions(...agesInDays) {
  return agesInDays.map((ageDays) => ({ ageDays }));
}

function getChart() {
  return screen.getByRole('img', { name: /^Accuracy chart/ });
}

function countPoints() {
  return new Set(
    getChart()
      .findAllByType(Circle)
      .map(({ props }) => props.cx),
  ).size;
}

function countSolidLines() {
  return getChart()
    .findAllByType(Polyline)
    .filter(({ props }) => !props.strokeDasharray).length;
}

test('leads from its empty state to the Library', async () => {
  await openProgress([]);

  await pressControl('Choose a passage');

  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('ends the streak on returning after a day without a session', async () => {
  await openProgress(createSessions(1, 0));

  await reopenApp(2 * millisecondsInDay);

  expect(screen.getByText('0 days')).toBeOnTheScreen();
  expect(screen.getByText('2 days')).toBeOnTheScreen();
});

test('shows the session count of a heatmap day on tap', async () => {
  await openProgress(createSessions(1, 1, 0));

  await pressControl('Tue 12 Jan: 2 sessions');

  expect(screen.getByText('Tue 12 Jan: 2 sessions')).toBeOnTheScreen();
});

describe('the accuracy chart', () => {
  test('draws a single day as a point with its value', async () => {
    await openProgress([{ missedTokenIndexes: [1] }]);

    expect(countPoints()).toBe(1);
    expect(countSolidLines()).toBe(0);
    expect(screen.getByText('Wed 13 Jan: 90.0%')).toBeOnTheScreen();
  });

  test('breaks the line at a day without a session', async () => {
    await openProgress(createSessions(4, 3, 1, 0));

    expect(countPoints()).toBe(4);
    expect(countSolidLines()).toBe(2);
  });

  test('says so when the last 14 days have no session', async () => {
    await openProgress(createSessions(14));

    expect(countPoints()).toBe(0);
    expect(screen.getByText('No sessions in 14 days')).toBeOnTheScreen();
  });

  test('shows the value of a point on tap', async () => {
    await openProgress([{ ageDays: 1, missedTokenIndexes: [1, 2] }, {}]);

    await pressControl('Tue 12 Jan: 80.0%');

    expect(screen.getByText('Tue 12 Jan: 80.0%')).toBeOnTheScreen();
  });

  test('averages every session by week, locked ones included', async () => {
    await openProgress([{ ageDays: 14 }, { ageDays: 2, missedTokenIndexes: [1, 2] }, {}, {}, {}]);

    await pressControl('Weeks', 'radio');

    expect(getChart()).toHaveAccessibleName(
      'Accuracy chart. Week of 28 Dec: 100.0%. Week of 11 Jan: 95.0%',
    );
  });
});

describe('History', () => {
  test('lists the latest three sessions without Premium, newest first', async () => {
    await openProgress(createSessions(3, 2, 1, 0));

    const rows = screen.getAllByRole('button', HISTORY_ROW);

    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Cat story, Today, 10 words, 0:20, 100%',
      'Cat story, Yesterday, 10 words, 0:20, 100%',
      'Cat story, Monday, 10 words, 0:20, 100%',
    ]);
  });

  test('has no upgrade prompt while nothing is locked', async () => {
    await openProgress(createSessions(2, 1, 0));

    expect(screen.queryByRole('button', { name: 'See them with Premium' })).toBeNull();
  });

  test('hides the figures of a locked row from screen readers', async () => {
    await openProgress([{ missedTokenIndexes: [1, 2, 3] }, {}, {}, {}]);

    expect(screen.queryByText('70%')).toBeNull();
    expect(screen.getByText('70%', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('opens the result of a row', async () => {
    await openProgress([{ ageDays: 1, missedTokenIndexes: [1, 2] }, {}]);

    await pressControl(/^Cat story, Yesterday/);

    expect(getAccuracyHeading('80.0%')).toBeOnTheScreen();
  });

  test('loads the next page only at the end of the list', async () => {
    await openProgress(Array(65).fill({}), { isPremium: true });
    const getList = () => screen.UNSAFE_getAllByType(FlashList).at(-1);
    const firstPageLength = getList().props.data.length;

    fireEvent(getList(), 'endReached');
    await advanceTime();

    expect(firstPageLength).toBe(30);
    expect(new Set(getList().props.data.map(({ id }) => id)).size).toBe(60);
  });

  test('is locked but not deleted while Premium has lapsed', async () => {
    const device = await openProgress(createSessions(4, 3, 2, 1, 0), { isPremium: true });

    revokePremium(device);
    await reopenApp();
    const lapsedRowCount = screen.getAllByRole('button', HISTORY_ROW).length;
    grantPremium(device);
    await reopenApp();

    expect(lapsedRowCount).toBe(3);
    expect(screen.getAllByRole('button', HISTORY_ROW)).toHaveLength(5);
  });
});

describe('Words to practise', () => {
  const SESSIONS = [{ missedTokenIndexes: [1, 2, 7] }, { missedTokenIndexes: [2, 5] }];

  async function listWordLabels() {
    const chips = await screen.findAllByRole('button', { name: /, missed \d/ });
    return chips.map((chip) => chip.props.accessibilityLabel);
  }

  test('needs Premium', async () => {
    await openProgress(SESSIONS);

    expect(screen.queryByText('Words to practise')).toBeNull();
  });

  test('lists the words not read correctly since, most often missed first', async () => {
    await openProgress(SESSIONS, { isPremium: true });

    expect(await listWordLabels()).toEqual(['sat, missed 2 times', 'mat, missed 1 time']);
  });

  test('drops a word that is said correctly in its drill', async () => {
    const device = await openProgress(SESSIONS, { isPremium: true });

    await pressControl('Practise these');
    await pressControl('Say it');
    await sayWords(device, 'sat');
    await pressControl('Back');

    expect(await listWordLabels()).toEqual(['mat, missed 1 time']);
  });
});
