// Stands in for react-native-keychain, with its real enumerations.
import { Platform } from 'react-native';

/** The stored items by service. */
export const items = new Map<string, { password: string; storage: string }>();

export const library = {
  ...jest.requireActual('../../../node_modules/react-native-keychain/src/enums'),
  getSupportedBiometryType: jest.fn(),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
};

beforeEach(() => {
  items.clear();
  library.getGenericPassword
    .mockReset()
    .mockImplementation(async ({ service }) => items.get(service) ?? false);
  library.resetGenericPassword
    .mockReset()
    .mockImplementation(async ({ service }) => items.delete(service));
  library.setGenericPassword
    .mockReset()
    .mockImplementation(async (_username, password, options) => {
      const storage = Platform.OS === 'ios' ? 'keychain' : options.storage;
      items.set(options.service, { password, storage });
      return { service: options.service, storage };
    });
});
