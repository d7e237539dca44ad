import { isWeekend } from 'date-fns/isWeekend';
import { countDays, getYear, shiftDate, toLocalNoon, type IsoDate } from '../dates';

/** National holidays on a fixed `MM-DD`. */
const FIXED_HOLIDAYS: readonly { monthAndDay: string; firstYear?: number }[] = [
  { monthAndDay: '01-01' },
  { monthAndDay: '04-21' },
  { monthAndDay: '05-01' },
  { monthAndDay: '09-07' },
  { monthAndDay: '10-12' },
  { monthAndDay: '11-02' },
  { monthAndDay: '11-15' },
  { monthAndDay: '11-20', firstYear: 2024 },
  { monthAndDay: '12-25' },
];

/** Days from Easter Sunday to each movable bank holiday. */
const EASTER_OFFSETS = {
  carnivalMonday: -48,
  carnivalTuesday: -47,
  goodFriday: -2,
  corpusChristi: 60,
};

/** Returns the Sunday after the Paschal full moon, by Gauss's Easter formula as amended by Lichtenberg. */
function getEasterDate(year: number): IsoDate {
  const century = Math.floor(year / 100);
  const solarShift = Math.floor((3 * century + 3) / 4);
  const lunarShift = 15 + solarShift - Math.floor((8 * century + 13) / 25);
  const lunarCycleIndex = year % 19;
  const moonOffset = (19 * lunarCycleIndex + lunarShift) % 30;
  const correction = Math.floor((moonOffset + Math.floor(lunarCycleIndex / 11)) / 29);
  const fullMoonDate = shiftDate(`${year}-03-21`, moonOffset - correction);
  return shiftDate(fullMoonDate, 7 - toLocalNoon(fullMoonDate).getDay());
}

function isHoliday(date: IsoDate): boolean {
  const year = getYear(date);
  return (
    FIXED_HOLIDAYS.some(
      ({ monthAndDay, firstYear = 0 }) => date.endsWith(monthAndDay) && year >= firstYear,
    ) || Object.values(EASTER_OFFSETS).includes(countDays(getEasterDate(year), date))
  );
}

/** Banks do not serve the public on this day, so a federal tax due on it is paid the day before (PGFN notice, December 2019). */
function getLastWeekday(year: number): IsoDate {
  let date = `${year}-12-31`;
  while (isWeekend(toLocalNoon(date))) {
    date = shiftDate(date, -1);
  }
  return date;
}

/** Banks close on weekends, national holidays, Carnival, Corpus Christi and the last weekday of the year. */
export function isBankingDay(date: IsoDate): boolean {
  return (
    !isWeekend(toLocalNoon(date)) && !isHoliday(date) && date !== getLastWeekday(getYear(date))
  );
}
