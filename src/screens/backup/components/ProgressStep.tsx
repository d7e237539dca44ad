import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import type { IconName } from '../../../components/ui/Icon';
import { ProgressMessage } from '../../../components/ui/ProgressMessage';

export function ProgressStep(props: { icon: IconName; title: string; percent: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollBody isCentered>
      <ProgressMessage {...props} message={t('backup.keepOpen')} />
    </ScrollBody>
  );
}
