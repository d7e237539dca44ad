// Interprets the words in a table's status, activity, invoice and payer columns. Each function takes normalized text.
import type { Classification, Order } from '../../../domain/import/order';
import type { Activity } from '../../../domain/records';

/** The first match wins, so `nao pago` is tested before `pago`. */
const STATUS_RULES: readonly [RegExp, Classification][] = [
  [
    /^(?=.*par[ct]ial).*(cancel|devol|estorn|reembols|refund)/,
    { outcome: 'needsReview', reason: 'partialRefund' },
  ],
  [
    /par[ct]ial|(entrega|envio) pendente|pendente de (entrega|envio)|(cancelamento|devolucao|estorno|reembolso) (negad|recusad|solicitad|pendente)/,
    { outcome: 'needsReview', reason: 'unknownStatus' },
  ],
  [/cancel|desfeit/, { outcome: 'cancelled' }],
  [/devol|estorn|reembols|charged?.?back|refund|return/, { outcome: 'returned' }],
  [
    /nao (foi )?(pag|aprov|autoriz)|a ser pag|negad|recusad|rejeit|reprovad|pendente|aguardando pag|expirad|falh|unpaid|not paid|pending|rejected|declined|denied|failed/,
    { outcome: 'skipped', reason: 'unpaid' },
  ],
  [
    /^$|^(?!nao |not ).*\b(aprovad|pag[oa]\b|conclu|entregue|enviad|finalizad|confirmad|recebid|liquidad|quitad|efetivad|autorizad|capturad|disponivel|vendid|faturad|sucesso|ok\b|approved|paid|complet|delivered|shipped)/,
    { outcome: 'sale' },
  ],
];

const ACTIVITY_RULES: readonly [RegExp, Activity][] = [
  [/revenda|comercio|resale/, 'resale'],
  [/producao|fabricacao|industria|manufactur/, 'manufacturing'],
  [/servic/, 'service'],
];

export function classifyStatus(text: string): Classification {
  return (
    STATUS_RULES.find(([pattern]) => pattern.test(text))?.[1] ?? {
      outcome: 'needsReview',
      reason: 'unknownStatus',
    }
  );
}

export function parseActivity(text: string): Activity | undefined {
  return ACTIVITY_RULES.find(([pattern]) => pattern.test(text))?.[1];
}

/** An invoice number counts as a yes. */
export function parseHasInvoice(text: string): boolean {
  return /^(sim|s|x|yes|true|verdadeiro|emitida|autorizad[oa]|0*[1-9][\d.]*)$/.test(text);
}

export function parsePayerType(text: string): Order['payerType'] {
  return /^(empresa|pessoa juridica|pj|company)$/.test(text) ? 'company' : undefined;
}
