export const recovery = {
  title: 'Não conseguimos abrir seus dados',
  message: 'Nada foi apagado. Muitas vezes basta tentar de novo ou reiniciar o celular.',
  newerVersion:
    'Eles foram salvos por uma versão mais nova do Sobra. Atualize o app para abri-los. Nada foi apagado.',
  otherOptions: 'Se não resolver',
  restore: 'Restaurar backup',
  restoreDetail: 'Substitui os registros atuais',
  eraseDetail: 'Para começar do zero',
};
