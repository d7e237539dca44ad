// Invented businesses. The channel rates are samples, not any marketplace's prices.
import { CHANNEL_IDS, DEFAULT_CHANNELS } from '../../src/domain/channel';
import type { Cents } from '../../src/domain/money';
import type { Activity, Channel, ExpenseCategory, Profile } from '../../src/domain/records';

export interface Business {
  profile: Pick<Profile, 'mode' | 'displayName' | 'cnpj' | 'cpf' | 'activities'>;
  products: [description: string, price: Cents, unitCost: Cents, activity: Activity][];
  expenses: [note: string, category: ExpenseCategory, typicalAmount: Cents][];
  channelIds: string[];
}

const CHANNEL_FEES: Record<string, Partial<Channel>> = {
  [CHANNEL_IDS.mercadoLivre]: { feeBasisPoints: 1200 },
  [CHANNEL_IDS.shopee]: { feeBasisPoints: 2000, fixedFee: 4_00 },
  [CHANNEL_IDS.cardTerminal]: { feeBasisPoints: 399 },
};

export const DEMO_CHANNELS: Channel[] = DEFAULT_CHANNELS.map(channel => ({
  ...channel,
  ...CHANNEL_FEES[channel.id],
}));

export const RESELLER: Business = {
  profile: {
    mode: 'MEI',
    displayName: 'Loja Exemplo',
    cnpj: '12ABC34501DE35',
    activities: ['resale', 'service'],
  },
  products: [
    ['Fone sem fio', 119_90, 48_00, 'resale'],
    ['Garrafa térmica 1 L', 89_90, 36_50, 'resale'],
    ['Capa de celular', 19_90, 11_20, 'resale'],
    ['Luminária de mesa', 149_00, 62_00, 'resale'],
    ['Carregador turbo', 54_90, 18_40, 'resale'],
    ['Caixa de som portátil', 169_90, 74_00, 'resale'],
    ['Suporte de celular', 34_90, 8_40, 'resale'],
    ['Relógio digital', 129_00, 51_30, 'resale'],
    ['Aplicação de película', 35_00, 6_00, 'service'],
  ],
  expenses: [
    ['Caixas e fita', 'packaging', 45_00],
    ['Gasolina das entregas', 'logistics', 40_00],
    ['Reenvio pelos Correios', 'shipping', 24_00],
    ['Anúncios patrocinados', 'fees', 35_00],
    ['Recarga do celular', 'other', 30_00],
  ],
  channelIds: Object.values(CHANNEL_IDS),
};

/** Many cheap orders, which keep 150 sales a month within the MEI ceiling. */
export const HIGH_VOLUME_RESELLER: Business = {
  ...RESELLER,
  profile: { ...RESELLER.profile, displayName: 'Bazar Exemplo', activities: ['resale'] },
  products: [
    'Capa de celular',
    'Cabo USB-C',
    'Caneca térmica',
    'Chaveiro de couro',
    'Meia esportiva',
    'Estojo escolar',
    'Máscara de dormir',
    'Porta-cartões',
  ].flatMap((name, index) =>
    ['azul', 'verde', 'rosa', 'cinza', 'lilás'].map((color): Business['products'][number] => [
      `${name} ${color}`,
      22_90 + index * 3_00,
      5_20 + index * 90,
      'resale',
    ]),
  ),
};

export const HAIRDRESSER: Business = {
  profile: {
    mode: 'CPF',
    displayName: 'Salão Exemplo',
    cpf: '12345678909',
    activities: ['service'],
  },
  products: [
    ['Corte e escova', 90_00, 6_00, 'service'],
    ['Coloração', 180_00, 48_00, 'service'],
    ['Hidratação', 80_00, 17_00, 'service'],
    ['Penteado de festa', 150_00, 12_00, 'service'],
    ['Manicure e pedicure', 60_00, 7_50, 'service'],
  ],
  expenses: [
    ['Transporte até a cliente', 'logistics', 22_00],
    ['Toalhas e descartáveis', 'other', 48_00],
    ['Aluguel da maquininha', 'fees', 29_90],
  ],
  channelIds: [CHANNEL_IDS.pix, CHANNEL_IDS.cardTerminal],
};
