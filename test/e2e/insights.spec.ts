import { getControl, openUnlocked, pressControl } from './support/actions';
import { expect, test } from './support/fixtures';

test('dragging across the profit chart shows the figures of the date under the pointer', async ({
  page,
}) => {
  await openUnlocked(page, { scenario: 'mei' });
  await pressControl(page, 'Ver análises');
  const chart = getControl(page, 'Lucro acumulado', 'slider');
  await chart.hover();
  const { x, y, height } = (await chart.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 6 });
  await page.mouse.up();

  await expect(page.getByText('Até 1 out')).toBeVisible();
});
