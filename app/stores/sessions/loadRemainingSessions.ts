import { getAllowanceUsage } from '../../database/allowanceRepository';
import { getRemainingSessions } from '../../domain/premium/allowance';
import { toLocalDate } from '../../domain/progress/localDate';
import type { AppContext } from '../AppContext';

/** Returns how many of this week's free sessions are left. */
export async function loadRemainingSessions({ database, services }: AppContext): Promise<number> {
  const usage = await getAllowanceUsage(database);
  return getRemainingSessions(toLocalDate(services.clock.getNow()), usage);
}
