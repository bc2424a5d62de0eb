import drugClassCases from '../../server/contracts/drug_class_cases.json';
import drugProducts from '../../server/medications/content/drugs.json';
import { createTestMedication } from '../../test/medicationFactories';
import { getActiveDrugClasses, getDrugKey, resolveDrugClasses } from './drugClasses';
import { listIngredients, matchDrugProducts } from './drugList';
import { stopMedication } from './scheduleEdits';
import { searchDrugs } from './searchDrugs';

const names = drugProducts.flatMap((product) => product.names);

describe('drug list', () => {
  it('has at least 400 names', () => {
    expect(names.length).toBeGreaterThanOrEqual(400);
  });

  it('resolves each name to its own product alone', () => {
    const mismatches = drugProducts.flatMap((product) =>
      product.names.filter(
        (name) => matchDrugProducts(name).length !== 1 || matchDrugProducts(name)[0] !== product,
      ),
    );
    expect(mismatches).toEqual([]);
  });

  it('resolves each alias to its own product alone', () => {
    const mismatches = drugProducts.flatMap((product) =>
      (product.aliases ?? []).filter(
        (alias) => matchDrugProducts(alias).length !== 1 || matchDrugProducts(alias)[0] !== product,
      ),
    );
    expect(mismatches).toEqual([]);
  });

  it('adds the ingredients of each suffix to each name', () => {
    const mismatches = drugProducts.flatMap(({ names, aliases = [], suffixes = {}, ingredients }) =>
      Object.entries(suffixes).flatMap(([suffix, addedIngredients]) =>
        [...names, ...aliases]
          .map((name) => `${name} ${suffix}`)
          .filter(
            (name) =>
              listIngredients(name).sort().join() !==
              [...ingredients, ...addedIngredients].sort().join(),
          ),
      ),
    );
    expect(mismatches).toEqual([]);
  });

  it.each([
    ['Lantus insulin', 'Insulin glargine'],
    ['Ozempic (semaglutide)', 'Semaglutide injection'],
  ])('resolves %s to one product', (name, expectedName) => {
    expect(matchDrugProducts(name).map((product) => product.names[0])).toEqual([expectedName]);
  });

  it('suggests each name first when it is typed in full', () => {
    expect(names.filter((name) => searchDrugs(name)[0].name !== name)).toEqual([]);
  });

  it.each(['Semaglutide injection', 'Ozempic', 'Dulaglutide', 'Tirzepatide'])(
    'marks %s as weekly',
    (name) => {
      expect(matchDrugProducts(name)[0].isWeekly).toBe(true);
    },
  );

  it('does not mark semaglutide tablets as weekly', () => {
    expect(matchDrugProducts('Rybelsus')[0].isWeekly).toBeUndefined();
  });
});

describe('searchDrugs', () => {
  it.each([
    ['met', 'Metformin'],
    ['metfromin', 'Metformin'],
    ['glarg', 'Insulin glargine'],
    ['lantis', 'Lantus'],
    ['  GLYCOMET-g', 'Glycomet GP'],
  ])('ranks the first result for %j', (query, expectedName) => {
    expect(searchDrugs(query)[0].name).toBe(expectedName);
  });

  it.each(['', 'm', '???', 'zzzzzz'])('returns nothing for %j', (query) => {
    expect(searchDrugs(query)).toEqual([]);
  });
});

describe('drug classes', () => {
  it.each(drugClassCases)('resolves $name', ({ name, kind, expectedClasses }) => {
    expect(resolveDrugClasses(name, kind)).toEqual(expectedClasses);
  });

  it('omits the classes of stopped medications', () => {
    const stopped = stopMedication(
      createTestMedication({ name: 'Gliclazide' }),
      new Date('2027-01-05'),
    );
    expect(getActiveDrugClasses([createTestMedication(), stopped])).toEqual(new Set(['biguanide']));
  });

  it('gives a brand and its generic one drug key', () => {
    expect(getDrugKey('Glucophage XR', 'oral')).toBe(getDrugKey('metformin', 'oral'));
  });
});
