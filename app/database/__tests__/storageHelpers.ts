import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { openSqlJsConnection } from '../../../dev/stand-ins/openSqlJsConnection';
import { insertBoxes } from '../boxRepository';
import { saveCheckpoint } from '../checkpointRepository';
import { insertMissedWords } from '../missedWordRepository';
import { openDatabase } from '../openDatabase';
import { insertPassage } from '../passageRepository';
import { insertSession } from '../sessionRepository';

const TIME = Date.UTC(2026, 2, 25, 12);
const BOX = { imageIndex: 0, x: 0, y: 0.25, w: 1, h: 0.125 };
export const BOXES = {
  sentenceBoxes: [{ ...BOX, sentenceIndex: 0, text: 'Cats nap.' }],
  wordBoxes: [{ ...BOX, charStart: 0, charEnd: 4 }],
};
export const WORD_RESULTS = [
  {
    tokenIndex: 0,
    sentenceIndex: 0,
    text: 'Cats',
    charStart: 0,
    charEnd: 4,
    status: 'correct',
    matchedAt: 900,
    heardText: null,
  },
  {
    tokenIndex: 1,
    sentenceIndex: 0,
    text: 'nap',
    charStart: 5,
    charEnd: 8,
    status: 'missed',
    matchedAt: null,
    heardText: 'map',
  },
];
const SESSION_BASE = {
  passageId: 'passage',
  title: 'Cats',
  language: 'en',
  accent: 'uk',
  sentenceIndex: null,
  tokenStart: 0,
  tokenEnd: 2,
  startedAt: TIME,
  endedAt: TIME + 12_000,
  localDate: '2026-03-25',
  durationSec: 10,
};
export const CHECKPOINT = { ...SESSION_BASE, id: 'active', matchTimes: new Map([[0, 900]]) };

export async function openTestDatabase() {
  return openDatabase(await openSqlJsConnection());
}

export async function addPassage(executor, overrides = {}) {
  const passage = {
    id: 'passage',
    title: 'Cats',
    language: 'en',
    source: 'photo',
    text: 'Cats nap.',
    wordCount: 2,
    images: [],
    libraryItemId: null,
    createdAt: TIME,
    updatedAt: TIME,
    ...overrides,
  };
  await insertPassage(executor, passage);
  return passage;
}

export async function addSession(executor, overrides = {}) {
  const session = {
    ...SESSION_BASE,
    id: randomUUID(),
    totalWords: 2,
    correctWords: 1,
    accuracy: 50,
    wpm: 6,
    missedWords: ['nap'],
    recordingPaths: [],
    ...overrides,
  };
  const { language, missedWords } = session;
  await insertSession(executor, session, WORD_RESULTS);
  await insertMissedWords(
    executor,
    session,
    missedWords.map((word) => ({ word, language, sentence: 'Cats nap.', heardText: null })),
  );
  return session;
}

/** Adds a passage with one row of every kind that depends on it, and returns its session. */
export async function addPracticedPassage(executor, id) {
  await addPassage(executor, { id, images: [{ path: `images/${id}.jpg`, width: 4, height: 3 }] });
  await insertBoxes(executor, id, BOXES, randomUUID);
  await saveCheckpoint(executor, { ...CHECKPOINT, id: randomUUID(), passageId: id });
  return addSession(executor, { passageId: id, recordingPaths: [`recordings/${id}.wav`] });
}

/** Returns the number of rows in each table. */
export async function countRows(executor) {
  const tables = await executor.queryRows(
    z.any(),
    `SELECT name FROM sqlite_schema WHERE type = 'table'`,
  );
  const rowCounts = {};
  for (const { name } of tables) {
    const [row] = await executor.queryRows(z.any(), `SELECT count(*) AS rowCount FROM ${name}`);
    rowCounts[name] = row.rowCount;
  }
  return rowCounts;
}
