import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createStyles } from '../../theme/theme';
import { DeleteAction } from './DeleteAction';
import { ListRow, type ListRowProps } from './ListRow';

interface DeletableRowProps extends ListRowProps {
  recordId: string;
  /** Controls below the row, which slide with it. */
  children?: ReactNode;
  onPress(): void;
  onDelete(): void;
}

/** A row that reveals Delete when swiped left. Screen readers get the same as an accessibility action. */
export function DeletableRow({
  recordId,
  children,
  onPress,
  onDelete,
  ...rowProps
}: DeletableRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  /** True from the start of a drag until the row closes, so that the drag does not count as a press. */
  const isSwipedRef = useRef(false);

  // The list recycles rows: an open row must not stay open for another record.
  useEffect(() => {
    if (isSwipedRef.current) {
      isSwipedRef.current = false;
      swipeableRef.current?.reset();
    }
  }, [recordId]);

  // A drag that the system cancels reports no close, so the next touch also clears it.
  function clearSwipe(): void {
    isSwipedRef.current = false;
  }

  function handlePress(): void {
    if (!isSwipedRef.current) {
      onPress();
    }
  }

  function handleDelete(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={progress => <DeleteAction progress={progress} onPress={handleDelete} />}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={clearSwipe}
    >
      <View onTouchStart={clearSwipe} style={styles.foreground}>
        <ListRow
          {...rowProps}
          onPress={handlePress}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={onDelete}
        />
        {children}
      </View>
    </Swipeable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  foreground: { backgroundColor: colors.surface },
}));
