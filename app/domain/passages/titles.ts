import { format } from 'date-fns/format';

import { cleanCharacters } from '../text/cleanCharacters';
import { MAXIMUM_TITLE_LENGTH } from './passage';

export function getDefaultTitle(now: Date): string {
  return `Text ${format(now, 'd MMM yyyy')}`;
}

/** Returns `title` on one line and within the limit. The result is empty for a blank title. */
export function normalizeTitle(title: string, maximumLength = MAXIMUM_TITLE_LENGTH): string {
  const singleLine = cleanCharacters(title).replace(/\n+/g, ' ');
  // The cut can leave a trailing space or half a surrogate pair.
  return cleanCharacters(singleLine.slice(0, maximumLength));
}

export function getPartTitle(title: string, partIndex: number, partCount: number): string {
  const suffix = partCount > 1 ? ` ${partIndex + 1}/${partCount}` : '';
  return normalizeTitle(title, MAXIMUM_TITLE_LENGTH - suffix.length) + suffix;
}
