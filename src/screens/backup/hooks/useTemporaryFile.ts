import { useEffect } from 'react';
import { useServices } from '../../../platform/ServicesContext';

/** Removes the cache file at `path` when `path` changes or the component unmounts. The next launch repeats a failed removal. */
export function useTemporaryFile(path: string | undefined): void {
  const { fileSystem } = useServices();
  useEffect(
    () => () => {
      if (path !== undefined) {
        Promise.allSettled([fileSystem.remove(path)]);
      }
    },
    [fileSystem, path],
  );
}
