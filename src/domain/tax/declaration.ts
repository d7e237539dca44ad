import { getYear, type IsoDate } from '../dates';

/** Returns the last day to file the DASN-SIMEI that covers `year`. */
export function getDeclarationDueDate(year: number): IsoDate {
  return `${year + 1}-05-31`;
}

/** True from January until the previous year's declaration falls due. */
export function isFilingSeason(today: IsoDate): boolean {
  return today <= getDeclarationDueDate(getYear(today) - 1);
}
