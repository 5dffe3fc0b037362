import { normalizeTitle } from '../../domain/passages/titles';
import { normalizeText } from '../../domain/text/normalizeText';
import { listMissedWords, listUnresolvedWords, resolveMissedWords } from '../missedWordRepository';
import { findPassage, updatePassageTitle } from '../passageRepository';
import { findSession } from '../sessionRepository';
import { addPassage, addSession, openTestDatabase } from './storageHelpers';

describe.each([
  `It's "quoted" \\ \\u0041 \\n`,
  `'); DROP TABLE passages; --`,
  '? ?1 :name $.title %_',
  '{"a": [1]}',
  '[]',
  'null',
  'true',
  '007',
  '1e3',
  '👨‍👩‍👧 𠮷 학교\n\tend ',
])('the text %j', (text) => {
  test('is stored unchanged in a passage, a session and a missed word', async () => {
    const database = await openTestDatabase();

    const passage = await addPassage(database, { title: text, text });
    const session = await addSession(database, { title: text, missedWords: [text] });

    expect(await findPassage(database, passage.id)).toEqual(passage);
    expect(await findSession(database, session.id)).toEqual(session);
    expect(await listMissedWords(database, session.id)).toMatchObject([{ word: text }]);
  });

  test('is bound unchanged as a parameter', async () => {
    const database = await openTestDatabase();
    await addPassage(database);
    await addSession(database, { missedWords: [text, '7'] });

    await updatePassageTitle(database, { id: 'passage', title: text, updatedAt: 1 });
    await resolveMissedWords(database, 'en', [text]);

    expect(await findPassage(database, 'passage')).toMatchObject({ title: text });
    expect(await listUnresolvedWords(database)).toMatchObject([{ word: '7' }]);
  });
});

// On iOS, expo-sqlite reads and binds text only up to a NUL.
test('nothing after a pasted NUL is lost', async () => {
  const database = await openTestDatabase();

  await addPassage(database, {
    title: normalizeTitle('A\0 cat'),
    text: normalizeText('Cats\0 nap.', 'en'),
  });

  expect(await findPassage(database, 'passage')).toMatchObject({
    title: 'A cat',
    text: 'Cats nap.',
  });
});
