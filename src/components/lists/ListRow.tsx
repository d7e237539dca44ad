import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName, Tone } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { createStyles } from '../../theme/theme';
import { Icon, type IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';

type ControlProps = Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'accessibilityActions' | 'onAccessibilityAction'
>;

export interface ListRowProps extends ControlProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** A formatted amount. It moves below the title when both do not fit. */
  value?: string;
  valueCaption?: string;
  valueCaptionColor?: ColorName;
  /** An element at the end of the row. In a row with `onPress` it must not be a control. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?(): void;
}

export function ListRow({
  icon,
  tone,
  title,
  titleColor,
  subtitle,
  value,
  valueCaption,
  valueCaptionColor = 'tertiary',
  trailing,
  hasChevron,
  onPress,
  ...controlProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon && <IconCircle icon={icon} tone={tone} />}
      <View style={styles.body}>
        <View style={styles.text}>
          <Text
            variant="label"
            color={titleColor}
            numberOfLines={value === undefined ? undefined : 2}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="tertiary">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <View style={styles.value}>
            <Text variant="label" isTabular>
              {value}
            </Text>
            {valueCaption !== undefined && (
              <Text variant="caption" weight="semibold" color={valueCaptionColor} align="right">
                {valueCaption}
              </Text>
            )}
          </View>
        )}
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-right" color="tertiary" />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  const label = [title, subtitle, value, valueCaption].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={label} {...controlProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  text: { flexGrow: 1, maxWidth: '100%', flexBasis: 88 * fontScale, gap: 1 },
  value: { maxWidth: '100%', alignItems: 'flex-end', gap: 1 },
}));
