import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../platform/ServicesContext';
import type { Database } from '../../services/storage/database';
import type { AppSession } from '../../state/AppSessionContext';
import { launchStore } from '../../state/launch';
import { appUnlocked } from '../../state/slices/session';
import type { AppStore } from '../../state/store';

type Launch =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; store: AppStore; database: Database };

export function useLaunch(): [Launch, AppSession['restartApp']] {
  const services = useServices();
  const [launch, setLaunch] = useState<Launch>({ status: 'loading' });
  const [request, setRequest] = useState({ isUnlocked: false });

  useEffect(() => {
    const pendingStore = launchStore(services).then(
      ({ store, database }) => {
        if (request.isUnlocked) {
          store.dispatch(appUnlocked());
        }
        setLaunch({ status: 'ready', store, database });
        return store;
      },
      (error: unknown) => setLaunch({ status: 'failed', error }),
    );
    return () => {
      pendingStore.then(store => store?.dispose());
    };
  }, [services, request]);

  const restartApp = useCallback<AppSession['restartApp']>(options => {
    setLaunch({ status: 'loading' });
    setRequest({ isUnlocked: options?.isUnlocked ?? false });
  }, []);

  return [launch, restartApp];
}
