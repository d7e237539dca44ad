export const backup = {
  title: 'Fazer backup',
  pinReason: 'É para confirmar que é você antes de copiar seus dados.',
  last: {
    never: 'Nenhum backup ainda',
    today: 'O último foi hoje',
    daysAgo_one: 'O último foi ontem',
    daysAgo_other: 'O último foi há {{count}} dias',
    onDate: 'O último foi em {{date}}',
  },
  reminder: {
    title: 'Hora de fazer um backup',
    message: 'Você tem registros sem backup há 30 dias ou mais.',
  },
  keepOpen: 'Deixe o Sobra aberto até terminar.',
  passphrase: {
    label: 'Senha do backup',
    repeat: 'Repita a senha',
    hint: 'Pelo menos {{minimum}} caracteres. Pode ser uma frase.',
    show: 'Mostrar senha',
    hide: 'Ocultar senha',
    tooShort: 'Use pelo menos {{minimum}} caracteres.',
    mismatch: 'As duas senhas não são iguais.',
    wrong: 'Senha errada. Confira maiúsculas e acentos.',
    required: 'Digite a senha.',
  },
  create: {
    title: 'Crie a senha do backup',
    message: 'Seus registros e comprovantes vão para um único arquivo, que só abre com ela.',
    warningTitle: 'Esta senha não pode ser recuperada',
    warning: 'Sem ela, ninguém abre o backup, nem você. Anote em um lugar seguro, fora do celular.',
    submit: 'Criar backup',
    working: 'Criando o backup',
    failed: 'Não foi possível criar o backup',
    failedDetail: 'Veja se há espaço livre no celular e tente de novo.',
    tooLarge:
      'O arquivo passaria de 2 GB. Remova comprovantes antigos das devoluções e tente de novo.',
  },
  ready: {
    title: 'Agora guarde o arquivo',
    message:
      'Salve na nuvem ou envie para o seu e-mail. Se ficar só neste celular, ele se perde junto.',
    share: 'Enviar',
    failed: 'Não foi possível guardar o arquivo',
    failedDetail: 'Tente de novo ou escolha outro destino.',
  },
  stored: {
    title: 'Backup guardado',
    message: 'Para ter seus dados em outro celular, você só precisa do arquivo e da senha.',
    finish: 'Concluir',
  },
  shared: {
    title: 'O arquivo foi enviado?',
    message: 'O Sobra não consegue ver se o envio terminou. Confira no app que você escolheu.',
    confirm: 'Sim, foi enviado',
    cancel: 'Ainda não',
  },
  leave: {
    title: 'Sair sem guardar o backup?',
    message: 'O arquivo ainda não foi salvo nem enviado e será descartado.',
    confirm: 'Sair sem guardar',
    cancel: 'Ficar',
  },
  contents: {
    date: 'Backup de {{date}}',
    sales: 'Vendas',
    expenses: 'Despesas',
    refunds: 'Devoluções',
    withdrawals: 'Retiradas',
    dasPayments: 'DAS pagos',
    attachments: 'Comprovantes',
  },
  missing: {
    title_one: '1 comprovante ficou de fora',
    title_other: '{{count}} comprovantes ficaram de fora',
    message_one: 'O arquivo dele tinha sumido do celular ou não abria. A devolução está no backup.',
    message_other:
      'Os arquivos tinham sumido do celular ou não abriam. As devoluções estão no backup.',
  },
  restore: {
    title: 'Restaurar backup',
    pick: {
      title: 'Traga seus dados de volta',
      message: 'Nada muda neste celular até você confirmar.',
      submit: 'Escolher arquivo',
      another: 'Escolher outro arquivo',
    },
    steps: {
      file: {
        title: 'Escolha o arquivo',
        detail: 'O nome costuma começar com sobra-backup',
      },
      passphrase: {
        title: 'Digite a senha do backup',
        detail: 'A que você criou para ele, não o PIN',
      },
      review: {
        title: 'Confira e confirme',
        detail: 'Você vê a data e o conteúdo antes',
      },
    },
    passphraseMessage: 'É a senha que você criou ao fazer este backup, não o PIN do app.',
    open: 'Abrir backup',
    verifying: 'Conferindo o backup',
    restoring: 'Restaurando seus dados',
    submit: 'Restaurar este backup',
    warning: 'Seus registros atuais serão apagados',
    keepsPin: 'Fica só o que está neste backup. Seu PIN continua o mesmo.',
    resetsPin: 'Fica só o que está neste backup. Depois você cria um novo PIN.',
    createsPin: 'Depois de restaurar, você cria um PIN para este celular.',
    confirm: {
      title: 'Substituir todos os dados?',
      message:
        'Tudo o que não estiver no backup de {{date}} será apagado. Isso não pode ser desfeito.',
      submit: 'Substituir dados',
    },
    done: {
      title: 'Backup restaurado',
      message: 'Seus dados estão de volta neste celular.',
    },
    errors: {
      damaged: {
        title: 'O arquivo de backup está danificado ou é de outro app',
        message:
          'Nada mudou aqui. Baixe o arquivo de novo ou escolha outro backup do Sobra, de até 2 GB.',
      },
      newerVersion: {
        title: 'Atualize o Sobra para abrir este backup',
        message: 'Ele foi feito por uma versão mais nova do app. Nada mudou aqui.',
      },
      readFailed: {
        title: 'Não foi possível ler o arquivo',
        message: 'Se ele está na nuvem, baixe primeiro. Veja também se há espaço livre no celular.',
      },
      writeFailed: {
        title: 'Não foi possível restaurar',
        message: 'Seus registros não foram substituídos. Veja se há espaço livre e tente de novo.',
      },
    },
    reviewMessage: 'Veja se este é o backup certo.',
  },
};
