import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextBoxProps } from '../../../components/forms/TextBox';
import { IconButton } from '../../../components/ui/IconButton';

type PassphraseInputProps = Pick<
  TextBoxProps,
  'secureTextEntry' | 'autoCapitalize' | 'autoCorrect' | 'spellCheck' | 'accessory'
>;

/** Returns the props of a field that hides its text until the owner reveals it. */
export function usePassphraseInput(): PassphraseInputProps {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return {
    secureTextEntry: !isVisible,
    autoCapitalize: 'none',
    autoCorrect: false,
    spellCheck: false,
    accessory: (
      <IconButton
        icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
        label={t(isVisible ? 'backup.passphrase.hide' : 'backup.passphrase.show')}
        color="tertiary"
        onPress={() => setIsVisible(!isVisible)}
      />
    ),
  };
}
