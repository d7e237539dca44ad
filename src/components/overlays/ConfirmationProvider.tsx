import { createContext, useContext, useMemo, useRef, useState, type ReactNode } from 'react';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconMessage } from '../ui/IconMessage';
import { Sheet } from './Sheet';

interface Question {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

type Answer = 'confirmed' | 'cancelled' | 'dismissed';

interface Confirmation {
  /** Resolves true for the confirm button, and false for the cancel button or a dismissal. */
  confirmAction(question: Question): Promise<boolean>;
  /** For a question whose two buttons both act, so that a dismissal must mean neither. */
  requestAnswer(question: Question): Promise<Answer>;
}

const ConfirmationContext = createContext<Confirmation | null>(null);

export function useConfirmation(): Confirmation {
  const confirmation = useContext(ConfirmationContext);
  if (!confirmation) {
    throw new Error('useConfirmation requires a ConfirmationProvider');
  }
  return confirmation;
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<(Question & { resolve(answer: Answer): void }) | null>(
    null,
  );
  const lastResolveRef = useRef<(answer: Answer) => void>(null);

  const confirmation = useMemo<Confirmation>(() => {
    const requestAnswer = (question: Question): Promise<Answer> =>
      new Promise(resolve => {
        // A second tap can ask before the first sheet covers the screen, and the first caller still awaits its answer.
        lastResolveRef.current?.('dismissed');
        lastResolveRef.current = resolve;
        setRequest({ ...question, resolve });
      });
    return {
      requestAnswer,
      confirmAction: async question => (await requestAnswer(question)) === 'confirmed',
    };
  }, []);

  function resolveRequest(answer: Answer): void {
    setRequest(null);
    request?.resolve(answer);
  }

  return (
    <ConfirmationContext value={confirmation}>
      {children}
      {request && (
        <Sheet
          key={request.title}
          title={request.title}
          isTitleHidden
          onClose={() => resolveRequest('dismissed')}
        >
          <IconMessage
            icon={request.icon}
            tone={request.isDestructive ? 'red' : 'amber'}
            title={request.title}
            message={request.message}
          />
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'danger' : 'primary'}
            onPress={() => resolveRequest('confirmed')}
          />
          <Button
            label={request.cancelLabel}
            variant="neutral"
            onPress={() => resolveRequest('cancelled')}
          />
        </Sheet>
      )}
    </ConfirmationContext>
  );
}
