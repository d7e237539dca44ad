import { setHours } from 'date-fns/setHours';
import {
  getMonth,
  getYear,
  listMonths,
  shiftDate,
  shiftMonth,
  toLocalNoon,
  type IsoDate,
} from '../dates';
import { getDasRow, type DasSources } from './das';
import { isUnpaid } from './dasSchedule';
import { getDeclarationDueDate } from './declaration';

export const REMINDER_LEAD_DAYS = 3;
const REMINDER_HOUR = 9;
/** The limit of `Notifications.replaceScheduled`. It covers about 11 months without a launch. */
const MAX_REMINDER_COUNT = 24;

export interface Reminder {
  kind: 'dasSoon' | 'dasToday' | 'declarationOpen' | 'declarationSoon';
  /** The reference month of a DAS, or the calendar year of a DASN-SIMEI. */
  period: string;
  dueDate: IsoDate;
  fireAt: Date;
}

function getFireTime(date: IsoDate): Date {
  return setHours(toLocalNoon(date), REMINDER_HOUR);
}

function getAdvanceFireTime(dueDate: IsoDate): Date {
  return getFireTime(shiftDate(dueDate, -REMINDER_LEAD_DAYS));
}

function listPaymentReminders(sources: DasSources): Reminder[] {
  const currentMonth = getMonth(sources.today);
  return listMonths(shiftMonth(currentMonth, -1), shiftMonth(currentMonth, 11))
    .map(month => getDasRow(sources, month))
    .filter(isUnpaid)
    .flatMap(({ month: period, dueDate }) => [
      { kind: 'dasSoon', period, dueDate, fireAt: getAdvanceFireTime(dueDate) },
      { kind: 'dasToday', period, dueDate, fireAt: getFireTime(dueDate) },
    ]);
}

function listDeclarationReminders({ profile: { openingDate }, today }: DasSources): Reminder[] {
  return [getYear(today) - 1, getYear(today)]
    .filter(year => openingDate && year >= getYear(openingDate))
    .flatMap(year => {
      const period = String(year);
      const dueDate = getDeclarationDueDate(year);
      return [
        { kind: 'declarationOpen', period, dueDate, fireAt: getFireTime(`${year + 1}-05-02`) },
        { kind: 'declarationSoon', period, dueDate, fireAt: getAdvanceFireTime(dueDate) },
      ];
    });
}

/** Lists an MEI's next reminders after `now`, in the order in which they fire. */
export function listReminders(sources: DasSources, now: Date): Reminder[] {
  return [...listPaymentReminders(sources), ...listDeclarationReminders(sources)]
    .filter(reminder => reminder.fireAt > now)
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}
