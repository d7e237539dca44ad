import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useServices } from '../../../platform/ServicesContext';
import { LIGHT_COLORS } from '../../../theme/colors';
import { SPACING } from '../../../theme/spacing';
import { createStyles, useTheme } from '../../../theme/theme';

interface ReportPreviewProps {
  html: string;
  /** Covers the document with a progress message. */
  isGenerating: boolean;
}

/** Shows the document as a sheet of paper, which is white in both themes. */
export function ReportPreview({ html, isGenerating }: ReportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { HtmlView } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.paper}>
      <HtmlView html={html} accessibilityLabel={t('reports.preview')} />
      {isGenerating && (
        <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
          <Card style={styles.progress}>
            <ActivityIndicator color={colors.primary} aria-hidden />
            <Text variant="label" align="center" aria-live="polite">
              {t('reports.generating')}
            </Text>
          </Card>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  paper: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: SPACING.sm,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: LIGHT_COLORS.surface,
  },
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    backgroundColor: colors.backdrop,
  },
  progress: { paddingHorizontal: SPACING.xl },
}));
