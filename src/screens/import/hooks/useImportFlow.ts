import { useEffect, useRef, useState } from 'react';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import type { PlanSummary } from '../../../domain/import/planSummary';
import { useServices } from '../../../platform/ServicesContext';
import { ImportError } from '../../../services/import/importError';
import { parseSalesFile } from '../../../services/import/parseSalesFile';
import { pickSalesFile, type SourceFile } from '../../../services/import/pickSalesFile';
import { yieldToEventLoop } from '../../../services/import/progress';
import type { ParsedFile, ReadingChoices } from '../../../services/import/types';
import { useAppDispatch } from '../../../state/hooks';
import { commitImport, type ImportRequest } from '../../../state/thunks/salesImport';

/** A file and the owner's corrections to how it is read. */
export interface ImportInput extends ReadingChoices {
  file: SourceFile;
}

interface ParsedStep {
  name: 'parsed';
  input: ImportInput;
  parsedFile: ParsedFile;
}

type ImportStep =
  | { name: 'start' }
  | { name: 'reading'; input: ImportInput; progress: number }
  | { name: 'failed'; input?: ImportInput; error: ImportError }
  | ParsedStep
  | { name: 'saving'; input: ImportInput }
  | { name: 'done'; summary: PlanSummary; previousStep: ParsedStep };

interface ImportFlow {
  step: ImportStep;
  isPicking: boolean;
  chooseFile(): void;
  readFile(input: ImportInput): void;
  saveImport(parsedStep: ParsedStep, request: ImportRequest, summary: PlanSummary): Promise<void>;
  /** Cancels any reading in progress. */
  openStep(step: ImportStep): void;
}

function toImportError(error: unknown): ImportError {
  return error instanceof ImportError ? error : new ImportError('unreadable', { cause: error });
}

export function useImportFlow(): ImportFlow {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const abortControllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function openStep(nextStep: ImportStep): void {
    abortControllerRef.current?.abort();
    setStep(nextStep);
  }

  async function readFile(input: ImportInput): Promise<void> {
    openStep({ name: 'reading', input, progress: 0 });
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    function updateStep(nextStep: ImportStep): void {
      if (!signal.aborted) {
        setStep(nextStep);
      }
    }

    try {
      const { file, ...choices } = input;
      const parsedFile = await parseSalesFile(file.bytes, {
        ...choices,
        signal,
        onProgress: progress => updateStep({ name: 'reading', input, progress }),
      });
      updateStep({ name: 'parsed', input, parsedFile });
    } catch (error) {
      updateStep({ name: 'failed', input, error: toImportError(error) });
    }
  }

  const [chooseFile, isPicking] = useAsyncAction(async () => {
    try {
      const file = await pickSalesFile(services);
      if (file) {
        readFile({ file });
      }
    } catch (error) {
      openStep({ name: 'failed', error: toImportError(error) });
    }
  });

  async function saveImport(
    parsedStep: ParsedStep,
    request: ImportRequest,
    summary: PlanSummary,
  ): Promise<void> {
    openStep({ name: 'saving', input: parsedStep.input });
    await yieldToEventLoop();
    const isStored = await dispatch(commitImport(request));
    services.haptics.triggerFeedback(isStored ? 'success' : 'error');
    openStep({ name: 'done', summary, previousStep: parsedStep });
  }

  return { step, isPicking, chooseFile, readFile, saveImport, openStep };
}
