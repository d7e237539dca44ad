export const lock = {
  enterPin: 'Digite seu PIN',
  newPin: 'Novo PIN',
  usePin: 'Usar PIN',
  useBiometrics: 'Entrar com biometria',
  biometricPrompt: 'Desbloquear o Sobra',
  biometricsDetail: 'Digital ou rosto, sem digitar o PIN',
  biometricsUnavailable:
    'Este celular não tem digital nem rosto cadastrados. Por enquanto, você entra com o PIN.',
  biometricsNotEnabled: 'A biometria não foi ativada',
  forgot: {
    title: 'Esqueci meu PIN',
    withBiometrics: {
      title: 'Sua biometria resolve',
      message: 'Confirme que é você com a digital ou o rosto e escolha um novo PIN.',
    },
    withoutBiometrics: {
      title: 'O PIN não pode ser recuperado',
      message:
        'O Sobra não tem conta nem servidor, então só você sabe o seu PIN. Se tiver um backup, é só restaurar e criar um novo PIN.',
    },
    reset: 'Criar um novo PIN',
    resetDetail: 'Seus dados continuam como estão',
  },
};
