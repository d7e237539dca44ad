export const errors = {
  amountRequired: 'Informe um valor maior que zero.',
  amountInvalid: 'O texto colado não é um valor de até {{maximum}}.',
  amountTooLarge: 'O valor máximo é {{maximum}}.',
  percentInvalid: 'Use um número com até duas casas, como 4,99.',
  percentRange: 'A porcentagem deve ficar entre 0 e 100.',
  futureDate: 'A data não pode estar no futuro.',
  dateTooOld: 'Confira o ano: a data está antiga demais.',
  writeFailed: {
    title: 'Não foi possível salvar no celular',
    message: 'Vamos continuar tentando. Não feche o app e veja se há espaço livre.',
  },
};
