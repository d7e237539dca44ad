import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseSalesFile } from '../src/services/import/parseSalesFile';
import type { ParseOptions } from '../src/services/import/types';
import { encodeUtf8 } from '../src/services/utf8';

export const MERCADO_LIVRE_HEADER =
  'N.º de venda;Data da venda;Estado;Unidades;Receita por produtos;Tarifa de venda e impostos;Receita por envio;Tarifas de envio;Cancelamentos e reembolsos;Total;Título do anúncio;Preço unitário de venda do anúncio';

export const SOBRA_HEADER =
  'Data;Nº do pedido;Descrição;Quantidade;Valor da venda;Custo unitário;Taxa;Frete;Embalagem;Lucro;Canal;Atividade;Nota fiscal;Pagador';

export function readImportFixture(fileName: string) {
  return new Uint8Array(readFileSync(join(__dirname, 'fixtures/import', fileName)));
}

export function buildCsv(lines: string[]) {
  return encodeUtf8(lines.join('\n'));
}

export function parseCsv(lines: string[], options?: ParseOptions) {
  return parseSalesFile(buildCsv(lines), options);
}
