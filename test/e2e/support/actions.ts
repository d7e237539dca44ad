import type { Page } from '@playwright/test';
import { DEMO_PIN } from '../../../dev/scenarios/demoPin';

type Role = Parameters<Page['getByRole']>[0];

const DEFAULT_OPTIONS = { today: '2026-10-14', language: 'pt-BR', theme: 'light' };

export function getControl(page: Page, name: string | RegExp, role: Role = 'button') {
  return page.getByRole(role, { name, exact: true }).first();
}

export async function pressControl(page: Page, name: string | RegExp, role: Role = 'button') {
  await getControl(page, name, role).click();
}

/** Replaces a field's text at once, as a paste does: a money field takes `200,00`. */
export async function fillField(page: Page, label: string | RegExp, text: string) {
  await getControl(page, label, 'textbox').fill(text);
}

export async function pickDate(page: Page, fieldName: RegExp, date: string) {
  await pressControl(page, fieldName);
  await page.locator('dialog input').fill(date);
  await page.locator('dialog button').last().click();
}

export async function enterPin(page: Page, pin = DEMO_PIN) {
  for (const digit of pin) {
    await pressControl(page, digit);
  }
}

export async function swipeLeft(page: Page, name: RegExp) {
  const row = getControl(page, name);
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width - 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 170, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

/** Opens the preview with the URL parameters in `options`. */
export async function openPreview(page: Page, options: Record<string, string>) {
  await page.goto(`/?${new URLSearchParams({ ...DEFAULT_OPTIONS, ...options })}`);
}

export async function openUnlocked(page: Page, options: Record<string, string>) {
  await openPreview(page, options);
  await enterPin(page);
  await page.getByRole('tablist').waitFor();
}
