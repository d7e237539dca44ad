export const guide = {
  title: 'Guia para começar',
  date: 'Informações de janeiro de 2027',
  topic: 'Assunto',
  notice: {
    title: 'Na prática, importar pode ser mais complexo',
    message:
      'Este guia é só um resumo, e as regras mudam. Antes de decidir, confira no gov.br ou fale com um contador.',
  },
  importing: {
    tab: 'Importar produtos',
    resale: {
      title: 'Para revender, precisa de CNPJ',
      body: 'Pessoa física **não pode importar para revender**. O MEI pode, para vender no varejo e dentro das ocupações que registrou.',
    },
    tax: {
      title: 'Compra pessoal: quanto de imposto?',
      body: 'Sites do programa **Remessa Conforme** têm imposto de importação menor para pessoa física. A isenção até US$ 50 vale desde 12/05/2026. A partir de 2027, também entram a CBS e o IBS.',
    },
    limit: {
      title: 'Há um teto por encomenda',
      body: 'Pelos Correios ou por transportadora expressa, o máximo é **US$ 3.000**. Acima disso, é preciso se habilitar no Radar/Siscomex, o cadastro de importadores da Receita.',
    },
    approval: {
      title: 'Alguns produtos pedem aprovação',
      body: 'Confira antes de comprar: **Anatel** para aparelhos sem fio, **Anvisa** para cosméticos, alimentos e saúde, **Inmetro** para itens como brinquedos.',
    },
    cost: {
      title: 'Ponha tudo no custo',
      body: 'Some produto, frete e impostos e divida pela quantidade. Esse é o **custo por unidade** que você informa em cada venda.',
    },
  },
  rates: {
    small: {
      label: 'No programa, até US$ 50',
      value: '0%',
    },
    large: {
      label: 'No programa, acima disso',
      value: '60% − US$ 30',
    },
    outside: {
      label: 'Fora do programa',
      value: '60%',
    },
    state: {
      label: 'Mais o ICMS do seu estado',
      value: '17% ou 20%',
    },
  },
  formalizing: {
    tab: 'Abrir um MEI',
    when: {
      title: 'Revende com frequência?',
      body: 'Para a Receita, quem compra e revende com frequência **é tratado como empresa**, mesmo usando só o CPF (RIR/2018, art. 162). Ficar abaixo de um limite de renda não muda isso.',
    },
    who: {
      title: 'Veja se você pode ser MEI',
      body: 'Sua ocupação precisa estar na **lista de permitidas**, e você não pode ter participação em outra empresa.',
    },
    how: {
      title: 'Abrir é de graça',
      body: 'O cadastro é feito no **Portal do Empreendedor**, com uma conta gov.br de nível prata ou ouro. Não pague a sites que cobram por isso.',
    },
    duties: {
      title: 'Depois de abrir',
      body: 'Pague o imposto mensal **até o dia 20** do mês seguinte e entregue a declaração anual **até 31 de maio**. No modo MEI, o Sobra lembra você das duas datas.',
    },
    invoices: {
      title: 'Nota fiscal',
      body: 'As regras de nota fiscal do MEI **mudam em 2027** (Res. CGSN 190, 195 e 196). Veja no Portal do Empreendedor quando você precisa emitir.',
    },
  },
};
