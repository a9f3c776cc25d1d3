import { selectDefinitions } from '../selectDefinitions';

function selectIds(definedIds: string[], selectors: string[]) {
  const definitions = definedIds.map((id) => ({ id, renderImage: jest.fn() }));
  return selectDefinitions(definitions, selectors).map(({ id }) => id);
}

const IDS = ['table_06_oranges', 'table_06_oranges_soft', 'table_07_shared'];

describe('selectDefinitions', () => {
  test('selects every id that starts with a prefix', () => {
    expect(selectIds(IDS, ['table_06'])).toEqual(['table_06_oranges', 'table_06_oranges_soft']);
  });

  test('does not treat an exact id as a prefix', () => {
    expect(selectIds(IDS, ['table_06_oranges'])).toEqual(['table_06_oranges']);
  });

  test('returns each definition once, in the order of the selectors', () => {
    expect(selectIds(IDS, ['table_07', 'table'])).toEqual([
      'table_07_shared',
      'table_06_oranges',
      'table_06_oranges_soft',
    ]);
  });

  test('rejects a selector that matches no id', () => {
    expect(() => selectIds(IDS, ['table_06', 'table_08'])).toThrow('No image id starts with "table_08".');
  });

  test('rejects two definitions that would write the same file', () => {
    expect(() => selectIds([...IDS, 'table_07_shared'], ['table'])).toThrow(
      'Image id "table_07_shared" is defined more than once.',
    );
  });
});
