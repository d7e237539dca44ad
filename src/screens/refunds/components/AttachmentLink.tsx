import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { StoredAttachment } from '../../../services/attachments/attachment';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../../theme/spacing';
import { createStyles } from '../../../theme/theme';
import { useAttachmentViewer } from '../hooks/useAttachmentViewer';

/** The offset of a `ListRow`'s title: its padding, icon and gap. */
const TITLE_OFFSET = SPACING.lg + 40 + SPACING.md;

/** The paperclip and file name below a refund's row. */
export function AttachmentLink({ attachment }: { attachment: StoredAttachment }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [openAttachment, isOpening] = useAttachmentViewer(attachment);
  return (
    <Touchable
      aria-label={t('refunds.attachment.open', { name: attachment.name })}
      aria-busy={isOpening}
      disabled={isOpening}
      onPress={openAttachment}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Icon name="paperclip" size={16} color="blue" />
        <Text
          variant="caption"
          weight="semibold"
          color="blue"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.name}
        >
          {attachment.name}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.md,
    marginLeft: TITLE_OFFSET,
    marginRight: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.blueTint,
  },
  name: { flexShrink: 1 },
}));
