import { localeLoaders } from '@courlis/ui/locales';
import { NAMESPACES } from '.';

/** Lists each key with the placeholders of its text, `count` aside. */
function listEntries(resource: object, prefix = ''): string[] {
  return Object.entries(resource).flatMap(([key, value]) => {
    if (typeof value !== 'string') {
      return listEntries(value, `${prefix}${key}.`);
    }
    const placeholders = new Set(value.match(/{{(?!count\b)\w+/g));
    return [`${prefix}${key} ${[...placeholders].sort().join()}`];
  });
}

it.each(NAMESPACES)(
  'has the same keys and placeholders in English and French for %s',
  (namespace) => {
    const expectedEntries = listEntries(localeLoaders.en[namespace]()).sort();

    expect(listEntries(localeLoaders.fr[namespace]()).sort()).toEqual(expectedEntries);
  },
);
