export const erase = {
  title: 'Apagar todos os dados',
  pinReason: 'É para confirmar que é você antes de apagar.',
  heading: 'Isso não pode ser desfeito',
  message:
    'Vendas, despesas, devoluções, comprovantes, retiradas, seu cadastro e o PIN serão apagados deste celular.',
  backupNote:
    'Backups que você guardou fora do app continuam valendo e podem ser restaurados depois.',
  word: 'APAGAR',
  typeWord: 'Digite {{word}} para confirmar',
  confirm: 'Apagar tudo',
  failed: {
    title: 'Não foi possível apagar',
    message: 'Seus dados continuam como estavam. Tente de novo.',
  },
};
