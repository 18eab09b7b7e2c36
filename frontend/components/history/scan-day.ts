import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const RECENT_DAYS = ['Today', 'Yesterday'];

export function scanDay(createdAt: string, now: Date): string {
  const recent = RECENT_DAYS[differenceInCalendarDays(now, createdAt)];
  return recent ?? format(createdAt, isSameYear(createdAt, now) ? 'MMM d' : 'MMM d, yyyy');
}
