import type { Day, DayRange } from '../calendar';
import { groupBy, sumOf } from '../collections';
import type { PayRate } from '../records/pay';
import type { ClassifiedTime } from './overtime';
import { rateOn } from './schedule';
import { isWithin } from './workedTime';

/**
 * One person's gross pay in cents: each minute at its day's rate, plus half the workweek's weighted
 * average rate for overtime and all of it for double time. Null when a day in the period has no rate.
 */
export function estimateGrossPay(
  pieces: readonly ClassifiedTime[],
  rates: readonly PayRate[],
  period: DayRange,
  workweekStarts: ReadonlyMap<Day, Day>,
): number | null {
  const isRated = ({ day }: ClassifiedTime) => rateOn(rates, day) !== null;
  const isInPeriod = ({ day }: ClassifiedTime) => isWithin(period, day);
  const straightPay = ({ day, workedMinutes }: ClassifiedTime) => workedMinutes * (rateOn(rates, day) ?? 0);
  if (!pieces.filter(isInPeriod).every(isRated)) return null;

  const workweeks = groupBy(pieces.filter(isRated), ({ day }) => workweekStarts.get(day));
  const centMinutes = sumOf([...workweeks.values()], (week) => {
    const paid = week.filter(isInPeriod);
    const premiumMinutes = sumOf(paid, ({ minutes }) => minutes.overtime / 2 + minutes.doubleTime);
    const weekMinutes = sumOf(week, ({ workedMinutes }) => workedMinutes);
    const premium = premiumMinutes && (premiumMinutes * sumOf(week, straightPay)) / weekMinutes;
    return sumOf(paid, straightPay) + premium;
  });
  return Math.round(centMinutes / 60);
}
