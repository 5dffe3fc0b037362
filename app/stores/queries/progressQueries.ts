import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { listUnresolvedWords, type FrequentWord } from '../../database/missedWordRepository';
import { listActiveDates, listDailyTotals } from '../../database/progressRepository';
import { listSessions } from '../../database/sessionRepository';
import { getChartStart, type DailyTotal } from '../../domain/progress/charts';
import { toLocalDate, type LocalDate } from '../../domain/progress/localDate';
import { getCurrentStreak, getLongestStreak } from '../../domain/progress/streaks';
import type { Session } from '../../domain/sessions/session';
import { useAppContext } from '../AppContext';
import { useIsPremium } from '../premiumStore';
import { loadRemainingSessions } from '../sessions/loadRemainingSessions';
import { STORED_DATA_KEY, useStoredData } from './queryClient';

export type { FrequentWord };

const HISTORY_PAGE_SIZE = 30;

export interface ProgressSummary {
  today: LocalDate;
  currentStreak: number;
  longestStreak: number;
  dailyTotals: DailyTotal[];
}

export function useProgressSummary(): UseQueryResult<ProgressSummary> {
  return useStoredData(['progress'], async ({ database, services }) => {
    const today = toLocalDate(services.clock.getNow());
    const activeDates = await listActiveDates(database);
    return {
      today,
      currentStreak: getCurrentStreak(activeDates, today),
      longestStreak: getLongestStreak(activeDates),
      dailyTotals: await listDailyTotals(database, getChartStart(today)),
    };
  });
}

export function useUnresolvedWords(): UseQueryResult<FrequentWord[]> {
  return useStoredData(['unresolvedWords'], ({ database }) => listUnresolvedWords(database));
}

export function useHistory(): UseInfiniteQueryResult<Session[]> {
  const { database } = useAppContext();
  return useInfiniteQuery({
    queryKey: [STORED_DATA_KEY, 'history'],
    queryFn: ({ pageParam: offset }) => listSessions(database, HISTORY_PAGE_SIZE, offset),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < HISTORY_PAGE_SIZE ? undefined : offset + HISTORY_PAGE_SIZE,
    select: ({ pages }) => pages.flat(),
  });
}

/** Returns the free sessions left this week, or null with Premium and while it loads. */
export function useRemainingSessions(): number | null {
  const { data } = useStoredData(['remainingSessions'], loadRemainingSessions);
  return useIsPremium() ? null : (data ?? null);
}
