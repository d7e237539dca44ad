import { readText } from './projectFiles';

test('the random-values polyfill is the first import', () => {
  const [firstImport] = readText('index.js').match(/^import .*/m);

  expect(firstImport).toBe("import 'react-native-get-random-values';");
});
