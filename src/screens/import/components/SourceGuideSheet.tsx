import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../components/overlays/Sheet';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { RichText } from '../../../components/ui/RichText';
import { SPACING } from '../../../theme/spacing';

export const GUIDED_SOURCES = ['mercadoLivre', 'shopee', 'cardTerminal', 'spreadsheet'] as const;
export type GuidedSource = (typeof GUIDED_SOURCES)[number];

const STEP_NUMBERS = [1, 2, 3] as const;

interface SourceGuideSheetProps {
  source: GuidedSource;
  onClose(): void;
}

/** Says where to download the export of `source`. */
export function SourceGuideSheet({ source, onClose }: SourceGuideSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`salesImport.guides.${source}.title`)} onClose={onClose}>
      {STEP_NUMBERS.map(stepNumber => (
        <View key={stepNumber} style={styles.step}>
          <Badge label={String(stepNumber)} tone="green" />
          <RichText style={styles.text}>
            {t(`salesImport.guides.${source}.steps.${stepNumber}`)}
          </RichText>
        </View>
      ))}
      <Button label={t('common.understood')} variant="tonal" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    marginBottom: SPACING.xs,
  },
  text: { flex: 1 },
});
