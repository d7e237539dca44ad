import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { useSaveFeedback } from '../../../components/hooks/useSaveFeedback';
import { useConfirmation } from '../../../components/overlays/ConfirmationProvider';
import { presentToast } from '../../../components/overlays/toast';
import type { FileAction } from '../../../components/ui/FileActions';
import { useServices } from '../../../platform/ServicesContext';
import type { OutgoingFile } from '../../../platform/types';
import { writeReportPdf, type Report } from '../../../services/reports/report';
import { useIsScreenVisible } from '../../records/hooks/useIsScreenVisible';

/** `print` opens the system's PDF viewer, because Android's share sheet may have no Print entry. */
type ReportAction = FileAction | 'print';

interface ReportDelivery {
  /** Generates the PDF and performs `action` on it. A failure offers a retry. */
  deliverReport(action: ReportAction): void;
  /** The action whose PDF is being generated. */
  runningAction: ReportAction | null;
}

export function useReportDelivery(report: Report): ReportDelivery {
  const { t } = useTranslation();
  const services = useServices();
  const isScreenVisible = useIsScreenVisible();
  const reportSave = useSaveFeedback();
  const { confirmAction } = useConfirmation();
  const [runningAction, setRunningAction] = useState<ReportAction | null>(null);

  async function runAction(action: ReportAction, file: OutgoingFile): Promise<void> {
    switch (action) {
      case 'share':
        await services.documents.shareFile(file);
        break;
      case 'save':
        if ((await services.documents.saveFile(file)) === 'saved') {
          reportSave(true, t('reports.saved'));
        }
        break;
      case 'print':
        if ((await services.documents.viewFile(file)) === 'noViewer') {
          presentToast('warning', {
            title: t('reports.noViewer.title'),
            message: t('reports.noViewer.message'),
          });
        }
    }
  }

  async function confirmRetry(
    action: ReportAction,
    step: 'generate' | ReportAction,
  ): Promise<void> {
    const shouldRetry = await confirmAction({
      icon: 'file-alert-outline',
      title: t(`reports.failure.${step}`),
      message: t('reports.failure.message'),
      confirmLabel: t('common.tryAgain'),
      cancelLabel: t('common.cancel'),
    });
    if (shouldRetry) {
      await runDelivery(action);
    }
  }

  async function runDelivery(action: ReportAction): Promise<void> {
    let file: OutgoingFile | undefined;
    try {
      setRunningAction(action);
      file = await writeReportPdf(services, report).finally(() => setRunningAction(null));
      if (isScreenVisible()) {
        await runAction(action, file);
      }
    } catch {
      if (isScreenVisible()) {
        await confirmRetry(action, file ? action : 'generate');
      }
    }
  }

  const [startDelivery] = useAsyncAction(runDelivery);
  return { deliverReport: action => void startDelivery(action), runningAction };
}
