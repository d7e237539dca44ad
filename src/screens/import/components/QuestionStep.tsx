import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OptionCard } from '../../../components/forms/OptionCard';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { StackScreen } from '../../../components/layout/StackScreen';
import { Button } from '../../../components/ui/Button';
import { Headline } from '../../../components/ui/Headline';
import type { IconName } from '../../../components/ui/Icon';
import { formatMoney } from '../../../i18n/formatters';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { parseAmountText } from '../../../services/import/cells/amountText';
import { parseDateText } from '../../../services/import/cells/dateText';
import type { Question } from '../../../services/import/types';
import { SPACING } from '../../../theme/spacing';

interface Option {
  choice: string;
  icon: IconName;
  title: string;
  description: string;
}

const CHOICE_ICONS = {
  total: 'sigma',
  unit: 'package-variant-closed',
  deduct: 'minus-circle-outline',
  ignore: 'eye-off-outline',
  payout: 'wallet-outline',
  profit: 'trending-up',
} as const;

/** Describes each choice by what the example cell would mean under it. */
function useQuestionOptions(question: Question): Option[] {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const cellText = question.example?.cellText ?? '';

  switch (question.kind) {
    case 'dateOrder':
      return question.choices.map(choice => ({
        choice,
        icon: 'calendar-outline',
        title: formatDate(parseDateText(cellText)[choice] ?? '', 'long'),
        description: t(`salesImport.questions.dateOrder.${choice}`),
      }));
    case 'separator':
      return question.choices.map(choice => ({
        choice,
        icon: 'cash',
        title: formatMoney(parseAmountText(cellText)?.[choice] ?? 0),
        description: t(`salesImport.questions.separator.${choice}`),
      }));
    case 'amountBasis':
    case 'extraCharge':
    case 'netAmount':
      return question.choices.map(choice => ({
        choice,
        icon: CHOICE_ICONS[choice],
        title: t(`salesImport.choices.${choice}.title`),
        description: t(`salesImport.choices.${choice}.description`),
      }));
    default:
      return question.choices.map(choice => ({
        choice,
        icon: question.kind === 'sheet' ? 'table' : 'table-column',
        title: choice,
        description: t(`salesImport.questions.${question.kind}.option`),
      }));
  }
}

interface QuestionStepProps {
  question: Question;
  onAnswer(choice: string): void;
  onBack(): void;
}

export function QuestionStep({ question, onAnswer, onBack }: QuestionStepProps): ReactNode {
  const { t } = useTranslation();
  const options = useQuestionOptions(question);
  const [selectedChoice, setSelectedChoice] = useState<string>();
  const title = t(`salesImport.questions.${question.kind}.title`, { ...question.example });

  const footer = (
    <Button
      label={t('common.continue')}
      isDisabled={selectedChoice === undefined}
      onPress={() => onAnswer(selectedChoice ?? '')}
    />
  );

  return (
    <StackScreen
      title={t('salesImport.title')}
      subtitle={t('salesImport.nothingSaved')}
      onBack={onBack}
    >
      <ScrollBody footer={footer}>
        <Headline
          title={title}
          message={t(`salesImport.questions.${question.kind}.message`, { ...question.example })}
        />
        <View role="radiogroup" aria-label={title} style={styles.options}>
          {options.map(({ choice, ...option }) => (
            <OptionCard
              key={choice}
              {...option}
              isSelected={choice === selectedChoice}
              onPress={() => setSelectedChoice(choice)}
            />
          ))}
        </View>
      </ScrollBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md },
});
