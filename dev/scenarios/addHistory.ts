import { applyChanges } from '../../src/domain/collection';
import { getMonthNumber, shiftDate, type IsoDate } from '../../src/domain/dates';
import type { Expense, Profile } from '../../src/domain/records';
import type { StoredData } from '../../src/domain/storedData';
import { buildLogEntries } from '../../src/domain/tax/alerts';
import { getDasAmount, getDasDueDate } from '../../src/domain/tax/das';
import { listPastDueMonths } from '../../src/domain/tax/dasSchedule';
import { formatLocalizedDate } from '../../src/i18n/formatters';
import { generateId } from '../../src/services/ids';
import { selectActiveAlerts } from '../../src/state/selectors/alerts';
import { selectProfile } from '../../src/state/selectors/profile';
import { sessionSlice } from '../../src/state/slices/session';

const BACKUP_AGE_DAYS = 3;

/** Pays every DAS that is past due, up to four days early, and records its expense. */
function addDasPayments(data: StoredData, profile: Profile, today: IsoDate): StoredData {
  const dasPayments: StoredData['dasPayments'] = {};
  const expenses: Expense[] = [];
  for (const month of listPastDueMonths(profile.openingDate, today)) {
    const { amount } = getDasAmount(profile, month);
    if (amount === null) {
      dasPayments[month] = { id: month };
    } else {
      const expenseId = generateId();
      const paidOn = shiftDate(getDasDueDate(month), -(getMonthNumber(month) % 5));
      const note = `DAS de ${formatLocalizedDate(month, 'monthYear', 'pt-BR')}`;
      dasPayments[month] = { id: month, amount, paidOn, expenseId };
      expenses.push({ id: expenseId, date: paidOn, category: 'fees', amount, note });
    }
  }
  return { ...data, dasPayments, expenses: applyChanges(data.expenses, { added: expenses }) };
}

/** Adds what a regular user has done by `today`: paid the DAS, seen the current alerts and made a backup. */
export function addHistory(data: StoredData, today: IsoDate): StoredData {
  const state = { ...data, session: { ...sessionSlice.getInitialState(), today } };
  return {
    ...addDasPayments(data, selectProfile(state), today),
    alertLog: selectActiveAlerts(state).flatMap(alert =>
      buildLogEntries(alert, `${today}T12:00:00.000Z`),
    ),
    backupStatus: { lastBackupDate: shiftDate(today, -BACKUP_AGE_DAYS) },
  };
}
