import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { en } from './en';
import { createI18n, resolveLanguage } from './i18n';
import { ptBR } from './pt-BR';

function flattenTranslations(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenTranslations(value, `${prefix}${name}.`),
  );
}

function listPlaceholders(tree) {
  return Object.fromEntries(
    flattenTranslations(tree).map(([key, text]) => [
      key,
      [...new Set(text.match(/\{\{\w+/g))].sort(),
    ]),
  );
}

/** Returns a pattern for each string in the source that starts with a namespace; `${…}` matches anything. */
function listKeyPatterns() {
  const sourceDirectory = join(__dirname, '..');
  const source = readdirSync(sourceDirectory, { recursive: true })
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .map(path => readFileSync(join(sourceDirectory, path), 'utf8'))
    .join('\n');
  const keyLiteral = new RegExp(
    `['"\`]((?:${Object.keys(ptBR).join('|')})\\.(?:[\\w.-]|\\$\\{[^}]+\\})+)['"\`]`,
    'g',
  );
  return [...source.matchAll(keyLiteral)].map(([, literal]) => {
    const parts = literal.split(/\$\{[^}]+\}/).map(part => part.replaceAll('.', '\\.'));
    return new RegExp(`^${parts.join('.+')}(_zero|_one|_other)?$`);
  });
}

test.each([
  ['system', ['en-GB', 'pt-BR'], 'en'],
  ['system', ['es-AR', 'en-US'], 'en'],
  ['system', ['pt-PT', 'en-US'], 'pt-BR'],
  ['system', ['es-AR'], 'pt-BR'],
  ['en', ['pt-BR'], 'en'],
])('resolves the preference %s on a device in %j to %s', (preference, deviceTags, expected) => {
  expect(resolveLanguage(preference, deviceTags)).toBe(expected);
});

test('prints a count with thousands separators', () => {
  expect(createI18n('pt-BR').t('sales.count', { count: 1234 })).toBe('1.234 vendas');
});

test('prints what the user typed unchanged', () => {
  const description = 'A & B <i> {{amount}} $t(common.add) $&';

  expect(createI18n('en').t('sales.form.repeat', { description })).toBe(`Repeat ${description}`);
});

test('both languages have the same keys and placeholders', () => {
  expect(listPlaceholders(en)).toEqual(listPlaceholders(ptBR));
});

test('the source uses every translation', () => {
  const patterns = listKeyPatterns();

  const unusedKeys = flattenTranslations(ptBR)
    .map(([key]) => key)
    .filter(key => !patterns.some(pattern => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});
