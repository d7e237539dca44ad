import { toIsoDate, type IsoDate } from '../../src/domain/dates';
import type { StoredData } from '../../src/domain/storedData';
import type { PlatformServices } from '../../src/platform/types';
import { createPinCredential } from '../../src/services/crypto/pin';
import { openDatabase } from '../../src/services/storage/database';
import { eraseAllData } from '../../src/services/storage/eraseAllData';
import { addHistory } from './addHistory';
import { HAIRDRESSER, HIGH_VOLUME_RESELLER, RESELLER } from './businesses';
import { DEMO_PIN } from './demoPin';
import { generateData } from './generateData';

type ScenarioName = 'fresh' | 'mei' | 'cpf' | 'large';

export const SCENARIOS: Record<
  ScenarioName,
  { description: string; generateData(today: IsoDate): StoredData | null }
> = {
  fresh: { description: 'A new install, before setup', generateData: () => null },
  mei: {
    description: 'A marketplace reseller, 20 months in',
    generateData: today => generateData(RESELLER, { recordCount: 1_200, monthCount: 20 }, today),
  },
  cpf: {
    description: 'A self-employed hairdresser',
    generateData: today => generateData(HAIRDRESSER, { recordCount: 480, monthCount: 14 }, today),
  },
  large: {
    description: '10,000 records over five years',
    generateData: today =>
      generateData(HIGH_VOLUME_RESELLER, { recordCount: 10_000, monthCount: 60 }, today),
  },
};

export function isScenarioName(name: string | null): name is ScenarioName {
  return name !== null && Object.hasOwn(SCENARIOS, name);
}

/** Replaces the stored data with the scenario's, through the app's own storage engine. */
export async function loadScenario(name: ScenarioName, services: PlatformServices): Promise<void> {
  await eraseAllData(services, null);
  const today = toIsoDate(services.clock.getNow());
  const data = SCENARIOS[name].generateData(today);
  if (data) {
    const credential = await createPinCredential(services.crypto, DEMO_PIN);
    const { engine } = await openDatabase(services);
    await engine.replace({
      ...addHistory(data, today),
      security: { ...credential, biometricEnabled: false, failedAttempts: 0 },
    });
  }
}
