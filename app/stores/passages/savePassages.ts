import { randomUUID } from 'expo-crypto';

import { insertBoxes } from '../../database/boxRepository';
import { insertPassage } from '../../database/passageRepository';
import type {
  Passage,
  PassageBoxes,
  PassageImage,
  PassageSource,
} from '../../domain/passages/passage';
import { splitText } from '../../domain/passages/splitText';
import { getPartTitle } from '../../domain/passages/titles';
import { getSentenceBoxes } from '../../domain/scanning/getSentenceBoxes';
import { slicePositionedText } from '../../domain/scanning/slicePositionedText';
import type { PositionedText } from '../../domain/scanning/types';
import type { Language } from '../../domain/text/language';
import { tokenizeText } from '../../domain/text/tokenizeText';
import type { ImageFile } from '../../services/image-source/ImageSource';
import type { AppContext } from '../AppContext';
import { importFiles } from '../importFiles';
import { refreshStoredData } from '../queries/queryClient';

export interface PassageDraft {
  title: string;
  language: Language;
  source: PassageSource;
  /** Normalised text of any length. */
  content: PositionedText;
  images: readonly ImageFile[];
}

interface PreparedPassage {
  passage: Passage;
  boxes: PassageBoxes;
}

/** Copies the pages that `draft.content` lies on, so that each passage owns its files. */
async function preparePassage(
  draft: PassageDraft,
  now: number,
  importFile: (uri: string) => Promise<string>,
): Promise<PreparedPassage> {
  const { title, language, source, content } = draft;
  const pageIndexes = [...new Set(content.wordBoxes.map((box) => box.imageIndex))];
  const images: PassageImage[] = [];
  for (const { uri, width, height } of pageIndexes.flatMap((index) => draft.images[index] ?? [])) {
    images.push({ path: await importFile(uri), width, height });
  }

  const tokenizedText = tokenizeText(content.text, language);
  const wordBoxes = content.wordBoxes.map((box) => ({
    ...box,
    imageIndex: pageIndexes.indexOf(box.imageIndex),
  }));
  return {
    passage: {
      id: randomUUID(),
      title,
      language,
      source,
      text: content.text,
      wordCount: tokenizedText.tokens.length,
      images,
      libraryItemId: null,
      createdAt: now,
      updatedAt: now,
    },
    boxes: { wordBoxes, sentenceBoxes: getSentenceBoxes(tokenizedText, wordBoxes) },
  };
}

/** Stores `draft` as one passage, or as several if it is too long. A failure stores nothing. */
export async function savePassages(context: AppContext, draft: PassageDraft): Promise<void> {
  const { clock, fileStorage } = context.services;
  const now = clock.getNow().getTime();
  const ranges = splitText(draft.content.text, draft.language);

  await importFiles(fileStorage, 'images', async (importFile) => {
    const parts: PreparedPassage[] = [];
    for (const [index, range] of ranges.entries()) {
      const title = getPartTitle(draft.title, index, ranges.length);
      const content = slicePositionedText(draft.content, range);
      parts.push(await preparePassage({ ...draft, title, content }, now, importFile));
    }
    await context.database.runTransaction(async (transaction) => {
      // The list shows the newest first, so the first part is inserted last.
      for (const { passage, boxes } of parts.reverse()) {
        await insertPassage(transaction, passage);
        await insertBoxes(transaction, passage.id, boxes, randomUUID);
      }
    });
  });
  await refreshStoredData(context);
}
