import { findPassage, listPassages } from '../../app/database/passageRepository';
import { getLibraryItems } from '../../app/domain/library/library';
import { createAppContext } from '../../app/stores/createAppContext';
import { ensureLibraryPassage } from '../../app/stores/passages/ensureLibraryPassage';
import { savePassages } from '../../app/stores/passages/savePassages';
import { completeSession } from '../../app/stores/sessions/completeSession';
import { createSampleReading } from '../../dev/createSampleReading';

const DEFAULT_TEXT = 'The cat sat on the mat. The dog ran home.';

/** Stores a pasted passage through the app's own code, and returns it. */
export async function addPassage(
  device,
  { title = 'Cat story', text = DEFAULT_TEXT, language = 'en' } = {},
) {
  const context = await createAppContext(device);
  await savePassages(context, {
    title,
    language,
    source: 'paste',
    content: { text, wordBoxes: [] },
    images: [],
  });
  const [{ id }] = await listPassages(context.database);
  return findPassage(context.database, id);
}

/** Stores the passage of a library item, as its first opening does, and returns it. */
export async function addLibraryPassage(device, libraryItemId, language = 'en') {
  const context = await createAppContext(device);
  const item = getLibraryItems(language).find(({ id }) => id === libraryItemId);
  return findPassage(context.database, await ensureLibraryPassage(context, item));
}

/** Stores a whole reading of `passage` in which only `missedTokenIndexes` are wrong. */
export async function addSession(device, passage, options = {}) {
  const {
    endDate = device.clock.getNow(),
    durationSec = 20,
    missedTokenIndexes = [],
    heardTexts = {},
    hasRecording = false,
  } = options;
  const context = await createAppContext(device);
  const isMissed = (tokenIndex) => missedTokenIndexes.includes(tokenIndex);
  await completeSession(context, {
    ...createSampleReading(passage, { endDate, durationSec, isMissed }),
    getHeardText: (tokenIndex) => heardTexts[tokenIndex] ?? null,
    recordingUris: hasRecording ? [device.fileStorage.addTemporaryFile('recording.wav')] : [],
  });
}

/** Stores `sessionCount` sessions of `passage`, with the same `options` as `addSession`. */
export async function addSessions(device, passage, sessionCount, options = {}) {
  for (let index = 0; index < sessionCount; index += 1) await addSession(device, passage, options);
}
