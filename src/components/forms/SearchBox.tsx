import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../theme/spacing';
import { createStyles } from '../../theme/theme';
import { FONT_FAMILIES, getFontStyle } from '../../theme/typography';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { useThemedInputProps } from './useThemedInputProps';

interface SearchBoxProps {
  label: string;
  query: string;
  autoFocus?: boolean;
  onChange(query: string): void;
}

export function SearchBox({ label, query, autoFocus, onChange }: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  const themedProps = useThemedInputProps();
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon name="magnify" color="tertiary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        {...themedProps}
        value={query}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          color="tertiary"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    color: colors.text,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: getFontStyle('label', fontScale).fontSize,
  },
}));
