import { fillField, openUnlocked, pressControl } from './support/actions';
import { expect, test } from './support/fixtures';

test('the second alert shows when the first banner times out', async ({ page }) => {
  await openUnlocked(page, { scenario: 'cpf' });

  await pressControl(page, 'Adicionar');
  await fillField(page, 'Valor total da venda', '6.000,00');
  await pressControl(page, 'Salvar venda');

  await expect(page.getByText('Você atingiu seu limite de outubro')).toBeVisible();
  await expect(page.getByText('Pode haver Carnê-Leão de outubro')).toBeVisible();
});
