import type { Page } from '@playwright/test';
import {
  enterPin,
  fillField,
  getControl,
  openPreview,
  openUnlocked,
  pressControl,
  swipeLeft,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function setUpAndRecordSale(page: Page) {
  await openPreview(page, { scenario: 'fresh' });
  await pressControl(page, 'Começar');
  await pressControl(page, 'Trabalho por conta própria', 'radio');
  await pressControl(page, 'Continuar');
  await fillField(page, 'Seu nome', 'Oficina Exemplo');
  await fillField(page, 'CPF', '12345678909');
  await pressControl(page, 'Continuar');
  await enterPin(page);
  await pressControl(page, 'Continuar');
  await enterPin(page);
  await pressControl(page, 'Concluir');

  await pressControl(page, 'Registrar venda');
  await getControl(page, 'Valor total da venda', 'textbox').pressSequentially('20000');
  await pressControl(page, 'Revenda', 'radio');
  await fillField(page, 'O que você vendeu?', 'Fone sem fio');
  await pressControl(page, 'Aumentar quantidade');
  await fillField(page, 'Custo por unidade', '50,00');
  await fillField(page, 'Taxa da plataforma ou maquininha', '10');
  await fillField(page, 'Frete', '15,00');
  await fillField(page, 'Embalagem', '5,00');
  await pressControl(page, 'Salvar venda');
  await page.getByText('Venda salva').waitFor();
}

function readStoredRows(page: Page) {
  return page.evaluate(async () => {
    const awaitRequest = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitRequest(indexedDB.open('sobra-rows'));
    const values = await awaitRequest(database.transaction('rows').objectStore('rows').getAll());
    return values.map(value => atob(value));
  });
}

test('a sale recorded after setup is there after a reload and the PIN', async ({ page }) => {
  await setUpAndRecordSale(page);

  await page.reload();
  await enterPin(page);

  await expect(getControl(page, /^Fone sem fio/)).toContainText('Lucro R$ 60,00');
});

test('no stored value holds a name, a description or an amount in the clear', async ({ page }) => {
  await setUpAndRecordSale(page);

  const rows = await readStoredRows(page);

  expect(rows.length).toBeGreaterThan(2);
  expect(rows.join()).not.toMatch(/Oficina|Fone sem|12345678909|20000|grossValue/);
});

test('swiping a sale left reveals Delete, which asks first', async ({ page }) => {
  await openUnlocked(page, { scenario: 'mei' });
  await pressControl(page, 'Vendas', 'tab');

  await swipeLeft(page, /un\..*Lucro/);
  await getControl(page, /un\..*Lucro/)
    .locator('xpath=preceding::*[text()="Excluir"][1]')
    .click();

  await expect(page.getByRole('dialog', { name: 'Excluir esta venda?' })).toBeInViewport();
});

test('the sales list mounts only the visible rows of thousands', async ({ page }) => {
  await openUnlocked(page, { scenario: 'large' });
  await pressControl(page, 'Vendas', 'tab');
  await pressControl(page, 'Buscar vendas');

  await getControl(page, 'Buscar em todos os meses', 'searchbox').fill('a');

  await expect(page.getByText(/^\d\.\d{3} vendas$/)).toBeVisible();
  expect(await page.getByRole('button', { name: /un\./ }).count()).toBeLessThan(40);
});
