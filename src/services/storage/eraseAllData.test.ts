import { createCompleteStore, exportBackupBytes } from '../../../test/backup';
import { eraseAllData } from './eraseAllData';

test('leaves no row, file, key, biometric item or notification', async () => {
  const app = await createCompleteStore();
  const { services, database } = app;
  await exportBackupBytes(app);
  services.biometrics.isEnabled = true;
  await services.notifications.replaceScheduled([
    { id: 'das', title: 'DAS', body: 'DAS', channelName: 'DAS', fireAt: new Date('2030-01-01') },
  ]);

  await eraseAllData(services, database.engine);

  expect(services).toMatchObject({
    keyValueStorage: { rows: { size: 0 } },
    fileSystem: { files: { size: 0 } },
    keyStorage: { key: null },
    biometrics: { isEnabled: false },
    notifications: { scheduled: [] },
  });
});
