import { useState } from 'react';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { useServices } from '../../../platform/ServicesContext';
import type { PendingAttachment } from '../../../services/attachments/attachment';
import { pickAttachment, type PickProblem } from '../../../services/attachments/pickAttachment';

export interface AttachmentPicker {
  /** Why the last pick gave no attachment. A cancellation is not a problem. */
  problem: PickProblem | null;
  isPicking: boolean;
  openPicker(): void;
}

export function useAttachmentPicker(
  onPick: (attachment: PendingAttachment) => void,
): AttachmentPicker {
  const services = useServices();
  const [problem, setProblem] = useState<PickProblem | null>(null);

  const [openPicker, isPicking] = useAsyncAction(async () => {
    setProblem(null);
    const result = await pickAttachment(services);
    if (result.status === 'picked') {
      onPick(result.attachment);
    } else if (result.status !== 'cancelled') {
      setProblem(result.status);
    }
  });

  return { problem, isPicking, openPicker };
}
