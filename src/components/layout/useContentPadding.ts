import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TAB_BAR_HEIGHT, TAB_BAR_OVERHANG } from '../../theme/spacing';

interface ContentPadding {
  paddingHorizontal: number;
  paddingTop: number;
  paddingBottom: number;
}

/** Returns the padding that lets content scroll clear of the tab bar and the home bar. A footer clears them itself. */
export function useContentPadding(hasFooter = false): ContentPadding {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const coveredHeight = insets.bottom + (isInTab ? TAB_BAR_HEIGHT + TAB_BAR_OVERHANG : 0);
  return {
    paddingHorizontal: SPACING.lg,
    paddingTop: isInTab ? SPACING.sm : SPACING.lg,
    paddingBottom: SPACING.lg + (hasFooter ? 0 : coveredHeight),
  };
}
