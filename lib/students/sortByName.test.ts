import { sortByName } from './sortByName';

function sortNames(names, language) {
  const records = names.map((name) => ({ name }));
  return sortByName(records, language).map(({ name }) => name);
}

it("follows the language's alphabet", () => {
  expect(sortNames(['Iñaki', 'Ines', 'Álvaro'], 'es')).toEqual(['Álvaro', 'Ines', 'Iñaki']);
});

it('sorts the numbers in names by value', () => {
  expect(sortNames(['Pupil 10', 'Pupil 2'], 'en')).toEqual(['Pupil 2', 'Pupil 10']);
});
