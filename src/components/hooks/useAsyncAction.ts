import { useRef, useState } from 'react';

/** Returns a function that runs `action` unless it is already running, and whether it is running. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): [(...args: Args) => Promise<void>, boolean] {
  const [isRunning, setIsRunning] = useState(false);
  // State updates are asynchronous, so two taps in one frame would both see `isRunning` false.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
