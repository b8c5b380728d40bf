import { flattenObject, mapValues, uniq } from 'es-toolkit';
import { i18n, resources } from './i18n';

const english = flattenObject(resources.en);
const hindi = flattenObject(resources.hi);

// A singular may spell its count out ("One student") in one language and not in the other.
const placeholders = (text, key) =>
  uniq([...String(text).matchAll(/{{\s*(\w+)/g)].map((match) => match[1]))
    .filter((name) => !(name === 'count' && key.endsWith('_one')))
    .sort();

test('Hindi has every English key and no other', () => {
  expect(Object.keys(hindi).sort()).toEqual(Object.keys(english).sort());
});

test('Hindi fills the same placeholders as English', () => {
  expect(mapValues(hindi, placeholders)).toEqual(mapValues(english, placeholders));
});

test('no sentence is left in English', () => {
  const copied = Object.keys(english).filter(
    (key) => hindi[key] === english[key] && /[a-z]+ [a-z]+ [a-z]+/.test(english[key]),
  );
  expect(copied).toEqual([]);
});

test('a value that looks like a placeholder or markup is shown as typed', () => {
  expect(i18n.t('clearField', { label: '<b>$t(save) & {{count}}' })).toBe('Clear <b>$t(save) & {{count}}');
});
