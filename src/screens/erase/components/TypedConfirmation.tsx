import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextBox } from '../../../components/forms/TextBox';
import { normalizeText } from '../../../domain/text';

/** A field in which the owner types a word before all data is erased or replaced. */
export function TypedConfirmation({
  onChange,
}: {
  onChange(isConfirmed: boolean): void;
}): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const word = t('erase.word');

  function handleChangeText(nextText: string): void {
    setText(nextText);
    onChange(normalizeText(nextText) === normalizeText(word));
  }

  return (
    <TextBox
      isLast
      label={t('erase.typeWord', { word })}
      value={text}
      onChangeText={handleChangeText}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
