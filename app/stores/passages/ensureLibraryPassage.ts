import { randomUUID } from 'expo-crypto';

import { findLibraryPassageId, insertPassage } from '../../database/passageRepository';
import type { LibraryItem } from '../../domain/library/library';
import type { AppContext } from '../AppContext';

/** Returns the id of the passage for `item`, which is created on first use. */
export function ensureLibraryPassage(context: AppContext, item: LibraryItem): Promise<string> {
  return context.database.runTransaction(async (transaction) => {
    const existingId = await findLibraryPassageId(transaction, item.id);
    if (existingId !== null) return existingId;

    const id = randomUUID();
    const now = context.services.clock.getNow().getTime();
    await insertPassage(transaction, {
      id,
      title: item.title,
      language: item.language,
      source: 'library',
      text: item.text,
      wordCount: item.wordCount,
      images: [],
      libraryItemId: item.id,
      createdAt: now,
      updatedAt: now,
    });
    return id;
  });
}
