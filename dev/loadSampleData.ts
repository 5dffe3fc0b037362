import { subDays } from 'date-fns/subDays';

import { findPassage, listPassages } from '../app/database/passageRepository';
import { getLibraryItems } from '../app/domain/library/library';
import type { Passage } from '../app/domain/passages/passage';
import { composeText } from '../app/domain/scanning/composeText';
import { layOutPages } from '../app/domain/scanning/layOutPages';
import type { Services } from '../app/services/Services';
import type { AppContext } from '../app/stores/AppContext';
import { createAppContext } from '../app/stores/createAppContext';
import { savePassages } from '../app/stores/passages/savePassages';
import { completeSession } from '../app/stores/sessions/completeSession';
import samplePage from './assets/sample-page.json';
import { createSampleReading } from './createSampleReading';

const PASTED_LANGUAGES = ['ko', 'ja', 'fr', 'zh', 'es', 'en'] as const;
const HISTORY_DAY_COUNT = 64;
const STREAK_DAY_COUNT = 5;

async function addPassages(context: AppContext): Promise<void> {
  for (const language of PASTED_LANGUAGES) {
    const { title = '', text = '' } = getLibraryItems(language)[0] ?? {};
    await savePassages(context, {
      title,
      language,
      source: 'paste',
      content: { text, wordBoxes: [] },
      images: [],
    });
  }
  const photo = await context.services.imageSource.pickImage('camera');
  if (photo.kind !== 'picked') return;
  const content = composeText(layOutPages([samplePage], 'en'), 'en');
  const title = content.text.split('\n')[0] ?? '';
  await savePassages(context, {
    title,
    language: 'en',
    source: 'camera',
    content,
    images: [photo.image],
  });
}

/** Stores a reading of `daysAgo` days ago. Later readings miss fewer words. */
function addSession(context: AppContext, passage: Passage, daysAgo: number): Promise<void> {
  const missInterval = Math.max(3, 14 - daysAgo + (daysAgo % 3));
  const reading = createSampleReading(passage, {
    endDate: subDays(context.services.clock.getNow(), daysAgo),
    // Readings under 10 seconds use no allowance, which leaves this week's sessions to try.
    durationSec: daysAgo > 0 && daysAgo < 7 ? 9 : Math.round(passage.wordCount * 0.6),
    isMissed: (tokenIndex) => (tokenIndex + 1) % missInterval === 0,
  });
  return completeSession(context, reading);
}

function getSessionCount(daysAgo: number): number {
  return daysAgo < STREAK_DAY_COUNT
    ? 1 + (daysAgo % 2)
    : ([0, 1, 2, 1, 3, 0, 1, 0, 2][(daysAgo - STREAK_DAY_COUNT) % 9] ?? 0);
}

export async function loadSampleData(services: Services): Promise<void> {
  const context = await createAppContext(services);
  await addPassages(context);
  const summaries = (await listPassages(context.database)).slice(0, 3);

  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= 0; daysAgo -= 1) {
    for (let index = 0; index < getSessionCount(daysAgo); index += 1) {
      const passage = await findPassage(
        context.database,
        summaries[(daysAgo + index) % summaries.length]?.id ?? '',
      );
      if (passage) await addSession(context, passage, daysAgo);
    }
  }
}
