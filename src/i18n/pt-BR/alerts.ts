export const alerts = {
  channelName: 'Avisos e lembretes',
  dismiss: 'Fechar aviso',
  titles: {
    ceiling80: 'Você já usou 80% do limite do MEI',
    ceiling100: 'Limite do MEI de {{period}} atingido',
    exempt80: 'Você já usou 80% do seu limite de {{period}}',
    exempt100: 'Você atingiu seu limite de {{period}}',
    taxDue: 'Pode haver Carnê-Leão de {{period}}',
    dasDue: 'O DAS de {{period}} vence em {{date}}',
    dasOverdue: 'O DAS de {{period}} venceu em {{date}}',
  },
  bodies: {
    ceiling80: 'Veja quanto ainda dá para vender.',
    ceiling100: 'Veja o que acontece agora.',
    exempt80: 'Veja quanto falta e o que a lei isenta.',
    exempt100: 'Veja se há imposto a pagar.',
    taxDue: 'Veja a estimativa do imposto e o prazo.',
    dasDue: 'Já pagou? Marque no Guia do DAS.',
  },
  reminders: {
    dasSoon: {
      title: 'O DAS de {{period}} vence em {{date}}',
      body: 'Emita a guia no PGMEI ou no app MEI. Depois de pagar, marque no Sobra.',
    },
    dasToday: {
      title: 'O DAS de {{period}} vence hoje',
      body: 'Pague hoje para evitar multa e juros.',
    },
    declarationOpen: {
      title: 'Já fez a declaração anual do MEI?',
      body: 'A DASN-SIMEI de {{period}} vai até {{date}}. O resumo está em Relatórios.',
    },
    declarationSoon: {
      title: 'Últimos dias para a declaração do MEI',
      body: 'Se ainda não entregou a DASN-SIMEI de {{period}}, o prazo é {{date}}.',
    },
  },
  invite: {
    das: {
      title: 'Ativar lembretes do DAS',
      message: 'Avisamos 3 dias antes e no vencimento.',
    },
    limit: {
      title: 'Ativar avisos de limite',
      message: 'Avisamos aos 80% e aos 100%.',
    },
  },
  enabled: 'Notificações ativadas',
  bannersOnly: 'Os avisos continuam aparecendo dentro do app.',
  setting: {
    title: 'Notificações',
    detail: 'Avisos de limite e de prazo',
  },
  denied: {
    title: 'Notificações bloqueadas',
    detail: 'Os avisos só aparecem dentro do app. Toque para liberar nos ajustes do celular.',
  },
};
