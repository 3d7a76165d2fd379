import { ErrorCode } from '../api/generated/lanyard.schemas';
import { en } from './en';
import { es } from './es';

/** Each key with the names of its interpolation values. */
function listKeySignatures(catalogue, prefix = '') {
  return Object.entries(catalogue).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listKeySignatures(value, `${prefix}${key}.`);
    const valueNames = new Set([...value.matchAll(/{{(\w+)/g)].map(([, name]) => name));
    return `${prefix}${key}(${[...valueNames].sort()})`;
  });
}

describe('the catalogues', () => {
  it('have the same keys and interpolation values in English and Spanish', () => {
    expect(listKeySignatures(es).sort()).toEqual(listKeySignatures(en).sort());
  });

  it('word every error code of the API', () => {
    expect(Object.values(ErrorCode).filter((code) => !(code in en.errors))).toEqual([]);
  });
});
