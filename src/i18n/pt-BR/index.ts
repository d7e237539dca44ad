import { alerts } from './alerts';
import { backup } from './backup';
import { channels } from './channels';
import { common } from './common';
import { csvExport } from './csvExport';
import { das } from './das';
import { dashboard } from './dashboard';
import { erase } from './erase';
import { errors } from './errors';
import { expenses } from './expenses';
import { guide } from './guide';
import { insights } from './insights';
import { limits } from './limits';
import { lock } from './lock';
import { pin } from './pin';
import { pricing } from './pricing';
import { profile } from './profile';
import { records } from './records';
import { recovery } from './recovery';
import { refunds } from './refunds';
import { reports } from './reports';
import { sales } from './sales';
import { salesImport } from './salesImport';
import { settings } from './settings';
import { setup } from './setup';
import { treasury } from './treasury';

export const ptBR = {
  alerts,
  backup,
  channels,
  common,
  csvExport,
  das,
  dashboard,
  erase,
  errors,
  expenses,
  guide,
  insights,
  limits,
  lock,
  pin,
  pricing,
  profile,
  records,
  recovery,
  refunds,
  reports,
  sales,
  salesImport,
  settings,
  setup,
  treasury,
};

/** Portuguese defines the keys; every other language must have the same ones. */
export type Translations = typeof ptBR;
