import { sortByName } from './sortByName';

function sortNames(names, language) {
  const records = names.map((name) => ({ name }));
  return sortByName(records, language).map(({ name }) => name);
}

it("follows the language's alphabet", () => {
  expect(sortNames(['Iñaki', 'Ines', 'Álvaro'], 'es')).toEqual(['Álvaro', 'Ines', 'Iñaki']);
});

it('sorts the numbers in names by value', () => {
  expect(sortNames(['Student 10', 'Student 2'], 'en')).toEqual(['Student 2', 'Student 10']);
});
