import { LANGUAGE_NAMES } from '@/constants/languages';

import permissionPrompts from './permission-prompts.json';
import { resources } from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(node: unknown, path = ''): [key: string, text: string][] {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node as object).flatMap(([key, child]) =>
    flattenStrings(child, path ? `${path}.${key}` : key),
  );
}

/** `count` is left out because a language may spell a number out, as Arabic does for two. */
function listPlaceholders(text: string): string[] {
  const names = [...text.matchAll(/{{\s*(\w+)/g)].map((match) => match[1] ?? '');
  return [...new Set(names)].filter((name) => name !== 'count').sort();
}

const english = new Map(flattenStrings(resources.en));

it('has a translation for every interface language', () => {
  expect(Object.keys(resources).sort()).toEqual(Object.keys(LANGUAGE_NAMES).sort());
});

it.each(Object.keys(LANGUAGE_NAMES))('has every permission prompt in %s', (language) => {
  for (const name of Object.keys(permissionPrompts.en)) {
    expect(permissionPrompts).toHaveProperty([language, name], expect.stringMatching(/\S/));
  }
});

describe.each(Object.entries(resources))('%s', (language, namespaces) => {
  const strings = new Map(flattenStrings(namespaces));

  it('has every key, in each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...english.keys()].flatMap((key) =>
      key.endsWith('_other') && english.has(key.replace(PLURAL_SUFFIX, '_one'))
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : [key].filter(() => !key.endsWith('_one')),
    );
    expect(expectedKeys.filter((key) => !strings.get(key))).toEqual([]);
  });

  it('has the placeholders of the English text', () => {
    const mismatchedKeys = [...strings].filter(([key, text]) => {
      const source = english.get(key) ?? english.get(key.replace(PLURAL_SUFFIX, '_other'));
      return (
        source === undefined || listPlaceholders(source).join() !== listPlaceholders(text).join()
      );
    });
    expect(mismatchedKeys).toEqual([]);
  });
});
