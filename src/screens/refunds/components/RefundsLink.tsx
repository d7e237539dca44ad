import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { CATEGORY_ICONS } from '../../../components/icons';
import { Chip } from '../../../components/ui/Chip';
import { IconButton } from '../../../components/ui/IconButton';
import { useTheme } from '../../../theme/theme';
import { useStackNavigation } from '../../routes';

const MIN_WINDOW_WIDTH_FOR_LABEL = 356;

/** Opens the refunds from a tab's header. */
export function RefundsLink(): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const navigation = useStackNavigation();
  const Control =
    useWindowDimensions().width / fontScale < MIN_WINDOW_WIDTH_FOR_LABEL ? IconButton : Chip;
  return (
    <Control
      icon={CATEGORY_ICONS.refunds}
      label={t('expenses.categories.refunds')}
      onPress={() => navigation.navigate('Refunds')}
    />
  );
}
