import type { IsoDate } from '../dates';

/** Returns the last day to file the DASN-SIMEI that covers `year`. */
export function getDeclarationDueDate(year: number): IsoDate {
  return `${year + 1}-05-31`;
}
