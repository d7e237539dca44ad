import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { MODES } from '../../../domain/records';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectMode } from '../../../state/selectors/profile';
import { profileUpdated } from '../../../state/slices/profile';
import { commitActions } from '../../../state/thunks/commit';

const OPTIONS = MODES.map(mode => ({ value: mode, label: mode }));

export function ModeSwitch({ variant }: { variant: 'surface' | 'gradient' }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentMode = useAppSelector(selectMode);
  return (
    <SegmentedControl
      isCompact
      variant={variant}
      label={t('common.mode')}
      options={OPTIONS}
      value={currentMode}
      onChange={mode => dispatch(commitActions(profileUpdated({ mode })))}
    />
  );
}
