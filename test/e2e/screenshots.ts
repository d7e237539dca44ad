import { test } from './support/fixtures';
import { listTours, runTour } from './support/tour';

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 44, bottom: 24 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const VARIANTS = [
  { name: 'light', device: PHONE, options: { language: 'pt-BR' } },
  { name: 'dark', device: PHONE, options: { language: 'pt-BR', theme: 'dark' } },
  { name: 'small', device: SMALL_PHONE, options: { language: 'pt-BR' } },
  { name: 'large-text', device: PHONE, options: { language: 'pt-BR', fontScale: '2' } },
  { name: 'english', device: PHONE, options: { language: 'en' } },
] as const;

for (const { name, device, options } of VARIANTS) {
  for (const tour of listTours()) {
    test(`${tour.name} @${name}`, async ({ page, context }) => {
      await page.setViewportSize(device.viewport);
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });

      await runTour(page, tour, options, async stateName => {
        await page.screenshot({ path: `screenshots/${name}/${stateName}.png` });
      });
    });
  }
}
