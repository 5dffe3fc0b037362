import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from '../domain/progress/localDate';
import { isCharacterLanguage, type Accent, type Language } from '../domain/text/language';

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  zh: 'Chinese',
  ja: 'Japanese',
  ko: 'Korean',
  es: 'Spanish',
  fr: 'French',
};

export const ACCENT_NAMES: Record<Accent, string> = { uk: 'UK', us: 'US' };

export const STORAGE_ADVICE = 'Your device may be full. Free some space and try again.';

export const DELETION_FAILURE_MESSAGE = 'Deleting did not finish. Please try again.';

const numberFormat = new Intl.NumberFormat('en-GB');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function getTokenNoun(language: Language): string {
  return isCharacterLanguage(language) ? 'character' : 'word';
}

export function formatTokenCount(count: number, language: Language): string {
  return formatCount(count, getTokenNoun(language));
}

export function formatAccuracy(accuracy: number): string {
  return `${accuracy.toFixed(1)}%`;
}

/** Rounds down, so that only a perfect reading shows 100%. */
export function formatWholeAccuracy(accuracy: number): string {
  return `${Math.floor(accuracy)}%`;
}

export function formatDuration(durationSec: number): string {
  const seconds = Math.floor(durationSec);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatSpeechRate(rate: number): string {
  return `${rate.toFixed(1)}×`;
}

export function formatLocalDate(date: LocalDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

export function formatRelativeDay(date: Date | number, now: Date): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount > 1 && dayCount < 7) return format(date, 'EEEE');
  return format(date, new Date(date).getFullYear() === now.getFullYear() ? 'd MMM' : 'd MMM yyyy');
}
