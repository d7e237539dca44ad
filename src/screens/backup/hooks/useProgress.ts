import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { ProgressListener } from '../../../services/backup/entryReader';

interface Progress {
  /** A whole percentage while an operation runs, else null. */
  percent: number | null;
  trackProgress<Result>(
    operation: (onProgress: ProgressListener) => Promise<Result>,
  ): Promise<Result>;
}

export function useProgress(): Progress {
  const [percent, setPercent] = useState<number | null>(null);
  return {
    percent,
    async trackProgress(operation) {
      Keyboard.dismiss();
      setPercent(0);
      try {
        return await operation(fraction => setPercent(Math.floor(fraction * 100)));
      } finally {
        setPercent(null);
      }
    },
  };
}
