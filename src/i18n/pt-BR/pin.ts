export const pin = {
  create: {
    title: 'Crie seu PIN',
    message: 'De 4 a 6 números. Você vai usá-lo para abrir o Sobra.',
  },
  repeat: {
    title: 'Repita o PIN',
    message: 'Guarde bem esse número: ninguém pode recuperá-lo para você.',
  },
  chooseAnother: 'Escolher outro PIN',
  mismatch: 'Os PINs não são iguais. Tente de novo.',
  enterCurrent: 'Digite seu PIN atual',
  wrong_one: 'PIN incorreto. Resta {{count}} tentativa.',
  wrong_other: 'PIN incorreto. Restam {{count}} tentativas.',
  blocked: 'Muitas tentativas. Tente de novo em {{time}}.',
  progress: '{{filledCount}} de {{dotCount}} números digitados',
  deleteDigit: 'Apagar número',
};
