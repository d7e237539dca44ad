import { createFakeServices, type FakeServices } from './fakes/services';

const FAULTY_SERVICE_NAMES = ['keyValueStorage', 'keyStorage', 'fileSystem'] as const;

/**
 * `rejection`: one call rejects without effect. `lateRejection`: one call takes effect and then rejects.
 * `crash`: one call and all later ones reject without effect, as if the process had ended.
 */
export const FAULT_MODES = ['rejection', 'lateRejection', 'crash'] as const;

/** Returns services that hold a copy of the rows, the key and the files of `services`. */
export async function cloneServices(services: FakeServices) {
  const clone = createFakeServices();
  clone.keyStorage.key = services.keyStorage.key;
  services.keyValueStorage.rows.forEach((value, key) => clone.keyValueStorage.rows.set(key, value));
  for (const [path, bytes] of services.fileSystem.files) {
    await clone.fileSystem.createDirectory(path.slice(0, path.lastIndexOf('/')));
    await clone.fileSystem.writeBytes(path, bytes);
  }
  return clone;
}

/** Makes the storage, key or file call at `faultIndex`, counted from now, fail. */
export function injectFault(
  services: FakeServices,
  mode: (typeof FAULT_MODES)[number],
  faultIndex: number,
) {
  const callNames: string[] = [];
  let isEnabled = true;

  for (const serviceName of FAULTY_SERVICE_NAMES) {
    const service: Record<string, unknown> = services[serviceName];
    for (const [methodName, method] of Object.entries(service)) {
      if (typeof method !== 'function') {
        continue;
      }
      service[methodName] = async (...args: unknown[]) => {
        const callIndex = callNames.push(`${serviceName}.${methodName}`) - 1;
        const isFaulty = mode === 'crash' ? callIndex >= faultIndex : callIndex === faultIndex;
        if (!isEnabled || !isFaulty) {
          return method(...args);
        }
        if (mode === 'lateRejection') {
          await method(...args);
        }
        throw new Error(`injected ${mode} in ${callNames[callIndex]}`);
      };
    }
  }

  return {
    callNames,
    disableFault() {
      isEnabled = false;
    },
  };
}
