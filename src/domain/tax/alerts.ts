import { countDays, getMonth, shiftMonth } from '../dates';
import type { AlertLogEntry } from '../records';
import type { CeilingStatus } from './ceilingStatus';
import { getDasRow, type DasSources } from './das';
import { REMINDER_LEAD_DAYS } from './dasReminders';
import { isUnpaid } from './dasSchedule';
import type { IncomeStatus } from './incomeStatus';
import type { LimitLevel } from './limitProgress';

export type Alert = Pick<AlertLogEntry, 'kind' | 'period'>;
type AlertKind = Alert['kind'];

/** A level raises only its own alert, so crossing both thresholds at once shows one. */
const CEILING_KINDS: Record<LimitLevel, AlertKind[]> = {
  below80: [],
  reached80: ['ceiling80'],
  reached100: ['ceiling100'],
};

const INCOME_KINDS: Record<LimitLevel, AlertKind[]> = {
  below80: [],
  reached80: ['exempt80'],
  reached100: ['exempt100'],
};

const SUPERSEDED_KINDS: Partial<Record<AlertKind, AlertKind[]>> = {
  ceiling100: ['ceiling80'],
  exempt100: ['exempt80'],
};

export function getAlertId({ kind, period }: Alert): string {
  return `${kind}-${period}`;
}

export function listCeilingAlerts({ level, year }: CeilingStatus): Alert[] {
  return CEILING_KINDS[level].map(kind => ({ kind, period: String(year) }));
}

export function listIncomeAlerts({ level, month, tax }: IncomeStatus): Alert[] {
  const taxKinds: AlertKind[] = tax > 0 ? ['taxDue'] : [];
  return [...INCOME_KINDS[level], ...taxKinds].map(kind => ({ kind, period: month }));
}

/** Covers the DAS that falls due in the current month, from `REMINDER_LEAD_DAYS` before its due date. */
export function listDasAlerts(sources: DasSources): Alert[] {
  const row = getDasRow(sources, shiftMonth(getMonth(sources.today), -1));
  const isDue = isUnpaid(row) && countDays(sources.today, row.dueDate) <= REMINDER_LEAD_DAYS;
  return isDue ? [{ kind: 'dasDue', period: row.month }] : [];
}

/** A 100% alert also logs its 80% alert, which a later refund would otherwise raise. */
export function buildLogEntries({ kind, period }: Alert, shownAt: string): AlertLogEntry[] {
  return [...(SUPERSEDED_KINDS[kind] ?? []), kind]
    .map(loggedKind => ({ kind: loggedKind, period }))
    .map(alert => ({ ...alert, id: getAlertId(alert), shownAt }));
}

export function hasAlert(alerts: readonly Alert[], { kind, period }: Alert): boolean {
  return alerts.some(alert => alert.kind === kind && alert.period === period);
}
