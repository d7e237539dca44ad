import { ImportError } from './importError';
import type { ParseOptions } from './types';

/** A global of React Native that its type declarations omit. */
declare const performance: { now(): number };

/** A timer can take a whole frame to fire, so yielding after every chunk would double the reading time. */
const TIME_SLICE_MS = 50;

/** Awaited between units of work. It lets the screen update, and rejects after cancellation. */
export type ProgressReporter = (fraction: number) => Promise<void>;

export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

export function createProgressReporter({ signal, onProgress }: ParseOptions): ProgressReporter {
  let sliceStartTime = -Infinity;
  return async fraction => {
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      onProgress?.(fraction);
      await yieldToEventLoop();
      sliceStartTime = performance.now();
    }
    if (signal?.aborted) {
      throw new ImportError('cancelled');
    }
  };
}

/** Returns the reporter of a stage that spans `start` to `end` of the whole. */
export function mapProgressRange(
  reportProgress: ProgressReporter,
  start: number,
  end: number,
): ProgressReporter {
  return fraction => reportProgress(start + fraction * (end - start));
}
