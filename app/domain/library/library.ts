import { z } from 'zod';

import { LANGUAGES, type Language } from '../text/language';

export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

const FREE_ITEMS_PER_LEVEL = 2;

const libraryItemSchema = z.object({
  id: z.string(),
  language: z.enum(LANGUAGES),
  level: z.enum(LEVELS),
  order: z.number(),
  title: z.string(),
  /** The name of the Ionicons glyph on the cover. */
  icon: z.string(),
  text: z.string(),
  wordCount: z.number(),
});
export type LibraryItem = z.infer<typeof libraryItemSchema>;

// Each file is evaluated on first use, so that launch reads no library text.
const LIBRARY_LOADERS: Record<Language, () => unknown> = {
  en: (): unknown => require('../../../content/library/en.json'),
  zh: (): unknown => require('../../../content/library/zh.json'),
  ja: (): unknown => require('../../../content/library/ja.json'),
  ko: (): unknown => require('../../../content/library/ko.json'),
  es: (): unknown => require('../../../content/library/es.json'),
  fr: (): unknown => require('../../../content/library/fr.json'),
};

export function getLibraryItems(language: Language): LibraryItem[] {
  return z.array(libraryItemSchema).parse(LIBRARY_LOADERS[language]());
}

export function isPremiumItem(item: LibraryItem): boolean {
  return item.order > FREE_ITEMS_PER_LEVEL;
}

export function isPremiumPassage(passage: {
  language: Language;
  libraryItemId: string | null;
}): boolean {
  if (passage.libraryItemId === null) return false;
  return getLibraryItems(passage.language).some(
    (item) => item.id === passage.libraryItemId && isPremiumItem(item),
  );
}
