import {
  createContext,
  useContext,
  useEffect,
  useId,
  type Dispatch,
  type SetStateAction,
} from 'react';

/** The ids of the open sheets, topmost last, and their setter. */
export const SheetStackContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([
  [],
  () => {},
]);

/** Keeps the calling sheet on the stack while it is mounted, and returns its id. */
export function useSheetId(): string {
  const id = useId();
  const [, setSheetIds] = useContext(SheetStackContext);
  useEffect(() => {
    setSheetIds(ids => [...ids, id]);
    return () => setSheetIds(ids => ids.filter(other => other !== id));
  }, [id, setSheetIds]);
  return id;
}

export function useIsTopSheet(sheetId: string): boolean {
  const [sheetIds] = useContext(SheetStackContext);
  return sheetIds.at(-1) === sheetId;
}
