import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { createI18n, type Language } from '../../../src/i18n/i18n';
import { openPreview, openUnlocked } from './actions';

interface TourContext {
  page: Page;
  /** Translates into the language of the run, so one tour serves both languages. */
  t: TFunction;
  /** Marks a state for a screenshot and an accessibility scan. */
  captureState(name: string): Promise<void>;
}

/** A walk through the states of some screens. */
export interface Tour {
  name: string;
  /** URL parameters of the preview. */
  options: { scenario: string } & Record<string, string>;
  /** Starts at the first screen without entering the PIN. */
  skipsUnlock?: boolean;
  visitStates(context: TourContext): Promise<void>;
}

const TOUR_DIRECTORY = join(__dirname, '../tours');

/** Collects the `tours` export of every file in `test/e2e/tours/`. */
export function listTours(): Tour[] {
  const loadModule = createRequire(__filename);
  return readdirSync(TOUR_DIRECTORY).flatMap(
    fileName => loadModule(join(TOUR_DIRECTORY, fileName)).tours,
  );
}

/** Long enough for a toast to finish fading in. */
const SETTLE_MS = 350;

export async function runTour(
  page: Page,
  tour: Tour,
  options: { language: Language } & Record<string, string>,
  onState: (name: string) => Promise<void>,
) {
  await (tour.skipsUnlock ? openPreview : openUnlocked)(page, { ...tour.options, ...options });
  await tour.visitStates({
    page,
    t: createI18n(options.language).t,
    async captureState(name) {
      await page.waitForTimeout(SETTLE_MS);
      await onState(`${tour.name}-${name}`);
    },
  });
}

export async function scrollScreen(page: Page, distance = 2_000) {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
}
