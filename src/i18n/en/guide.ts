import type { Translations } from '../pt-BR';

export const guide: Translations['guide'] = {
  title: 'Beginner’s guide',
  date: 'Information as of January 2027',
  topic: 'Topic',
  notice: {
    title: 'Real importing may be more complex',
    message:
      'This guide is only a summary, and the rules change. Before deciding, check gov.br or talk to an accountant.',
  },
  importing: {
    tab: 'Importing goods',
    resale: {
      title: 'To resell, you need a CNPJ',
      body: 'An individual **may not import for resale**. An MEI may, for retail sale within its registered occupations.',
    },
    tax: {
      title: 'Personal purchases: how much tax?',
      body: 'Sites in the **Remessa Conforme** program have lower import tax for individuals. The exemption up to US$ 50 applies since 12 May 2026. From 2027, CBS and IBS apply too.',
    },
    limit: {
      title: 'Each parcel has a cap',
      body: 'By post or courier, the maximum is **US$ 3.000**. Above that you need Radar/Siscomex, the tax office’s register of importers.',
    },
    approval: {
      title: 'Some goods need approval',
      body: 'Check before buying: **Anatel** for wireless devices, **Anvisa** for cosmetics, food and health, **Inmetro** for items such as toys.',
    },
    cost: {
      title: 'Put it all in the cost',
      body: 'Add goods, freight and taxes, and divide by the quantity. That is the **cost per unit** to enter in each sale.',
    },
  },
  rates: {
    small: {
      label: 'In the program, up to US$ 50',
      value: '0%',
    },
    large: {
      label: 'In the program, above that',
      value: '60% − US$ 30',
    },
    outside: {
      label: 'Outside the program',
      value: '60%',
    },
    state: {
      label: 'Plus your state’s ICMS',
      value: '17% or 20%',
    },
  },
  formalizing: {
    tab: 'Opening an MEI',
    when: {
      title: 'Do you resell regularly?',
      body: 'The tax office **treats as a company** anyone who regularly buys and resells, even under a CPF (RIR/2018, art. 162). Staying under an income limit does not change that.',
    },
    who: {
      title: 'Check that you qualify',
      body: 'Your occupation must be on the **permitted list**, and you may hold no stake in another company.',
    },
    how: {
      title: 'Opening is free',
      body: 'You register at the **Portal do Empreendedor**, with a silver or gold gov.br account. Do not pay sites that charge for it.',
    },
    duties: {
      title: 'After opening',
      body: 'Pay the monthly tax **by the 20th** of the next month and file the annual declaration **by 31 May**. In MEI mode, Sobra reminds you of both.',
    },
    invoices: {
      title: 'Invoices',
      body: 'The MEI’s invoice rules **change in 2027** (Res. CGSN 190, 195 and 196). See at the Portal do Empreendedor when you must issue one.',
    },
  },
};
