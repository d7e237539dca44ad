import { useState, type ReactNode } from 'react';
import { useDiscardGuard } from '../../components/hooks/useDiscardGuard';
import { NO_COST_ANSWERS } from '../../domain/import/productCosts';
import type { TableLayout } from '../../services/import/types';
import { DoneStep } from './components/DoneStep';
import { ErrorStep } from './components/ErrorStep';
import { MappingStep } from './components/MappingStep';
import { ProgressStep } from './components/ProgressStep';
import { QuestionStep } from './components/QuestionStep';
import { ReviewStep } from './components/ReviewStep';
import { StartStep } from './components/StartStep';
import { useImportFlow, type ImportInput } from './hooks/useImportFlow';

export function ImportScreen(): ReactNode {
  const { step, isPicking, chooseFile, readFile, saveImport, openStep } = useImportFlow();
  const [mappedTable, setMappedTable] = useState<{ input: ImportInput; layout: TableLayout }>();
  // Held here so that typed costs outlive a corrected mapping and an undo.
  const [costAnswers, setCostAnswers] = useState(NO_COST_ANSWERS);
  const isCommitted = step.name === 'saving' || step.name === 'done';
  const { confirmDiscard } = useDiscardGuard(costAnswers !== NO_COST_ANSWERS && !isCommitted);

  async function restartImport(): Promise<void> {
    if (await confirmDiscard()) {
      setCostAnswers(NO_COST_ANSWERS);
      openStep({ name: 'start' });
    }
  }

  async function undoLastAnswer(input: ImportInput): Promise<void> {
    const answers = Object.entries(input.answers ?? {}).filter(([, answer]) => answer);
    const [lastQuestionId] = answers.pop() ?? [];
    if (lastQuestionId === undefined) {
      await restartImport();
    } else {
      // A mapping belongs to the sheet that it was made for.
      const mapping = lastQuestionId === 'sheet' ? undefined : input.mapping;
      readFile({ file: input.file, mapping, answers: Object.fromEntries(answers) });
    }
  }

  function getMappingOpener(input?: ImportInput, layout?: TableLayout): (() => void) | undefined {
    return input && layout && (() => setMappedTable({ input, layout }));
  }

  if (mappedTable) {
    const { input, layout } = mappedTable;
    return (
      <MappingStep
        layout={layout}
        onBack={() => setMappedTable(undefined)}
        onApply={mapping => {
          setMappedTable(undefined);
          // Answers about columns are dropped, which also lets the owner correct them.
          readFile({ file: input.file, mapping, answers: { sheet: input.answers?.sheet } });
        }}
      />
    );
  }

  switch (step.name) {
    case 'start':
      return <StartStep isPicking={isPicking} onChooseFile={chooseFile} />;
    case 'reading':
      return (
        <ProgressStep
          fileName={step.input.file.name}
          progress={step.progress}
          onCancel={restartImport}
        />
      );
    case 'saving':
      return <ProgressStep fileName={step.input.file.name} />;
    case 'failed':
      return (
        <ErrorStep
          error={step.error}
          isPicking={isPicking}
          onChooseFile={chooseFile}
          onMapColumns={getMappingOpener(step.input, step.error.details.layout)}
          onBack={restartImport}
        />
      );
    case 'done':
      return (
        <DoneStep
          summary={step.summary}
          onRestart={restartImport}
          onUndone={() => openStep(step.previousStep)}
          onReopenReview={() => {
            setCostAnswers(NO_COST_ANSWERS);
            openStep(step.previousStep);
          }}
        />
      );
    case 'parsed': {
      const { input, parsedFile } = step;
      const [question] = parsedFile.questions;
      return question ? (
        <QuestionStep
          key={question.id}
          question={question}
          onAnswer={answer =>
            readFile({ ...input, answers: { ...input.answers, [question.id]: answer } })
          }
          onBack={() => undoLastAnswer(input)}
        />
      ) : (
        <ReviewStep
          file={parsedFile}
          costAnswers={costAnswers}
          onChangeCosts={setCostAnswers}
          onMapColumns={getMappingOpener(input, parsedFile.layout)}
          onImport={(request, summary) =>
            saveImport(step, { ...request, fileName: input.file.name }, summary)
          }
          onBack={restartImport}
        />
      );
    }
  }
}
