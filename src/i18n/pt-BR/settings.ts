export const settings = {
  title: 'Ajustes',
  completeProfile: 'Complete seu cadastro',
  sections: {
    business: 'Meu negócio',
    preferences: 'Preferências',
    security: 'Segurança',
    data: 'Meus dados',
    help: 'Ajuda',
  },
  limits: 'Limites',
  limitsDetail: {
    MEI: 'Seu limite anual de faturamento',
    CPF: 'Seu limite de renda por mês',
  },
  channels: 'Canais e taxas',
  channelsDetail: 'Onde você vende e quanto paga',
  theme: 'Tema',
  themes: {
    system: 'Automático',
    light: 'Claro',
    dark: 'Escuro',
  },
  language: 'Idioma',
  languages: {
    system: 'Automático',
    'pt-BR': 'Português',
    en: 'English',
  },
  changePin: 'Trocar PIN',
  changePinReason: 'Depois você escolhe o novo.',
  pinChanged: 'PIN trocado',
  export: 'Exportar planilhas',
  exportDetail: 'Seus registros em arquivos para o Excel',
  guide: 'Guia: importar e formalizar',
  guideDetail: 'Para quem está começando',
  about: {
    title: 'Sobre o Sobra',
    version: 'Versão {{version}}',
    offline: {
      title: 'Funciona sem internet',
      detail:
        'Não tem conta, servidor, anúncio nem rastreamento. Só sai do celular o arquivo que você decidir enviar.',
    },
    encrypted: {
      title: 'Dados criptografados',
      detail:
        'Registros e comprovantes ficam protegidos neste celular. Se você perder o aparelho, só um backup traz tudo de volta.',
    },
    unofficial: {
      title: 'Não é um app do governo',
      detail:
        'O Sobra não emite guias, não recebe pagamentos e não envia declarações. Os cálculos usam o que você registra e não substituem um contador.',
    },
    credits: 'Fonte Inter (SIL Open Font License) e ícones Material Design Icons (Apache 2.0).',
  },
};
