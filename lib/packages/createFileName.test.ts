import { createFileName } from './createFileName';

const DATE = new Date(2027, 0, 4, 9, 5);

it.each([
  ['Farm animals', 'Farm animals 2027-01-04 09.05.cubbysort'],
  ['Fruit or vehicle?', 'Fruit or vehicle 2027-01-04 09.05.cubbysort'],
  ['../Hot/cold: 100%', 'Hot cold 100 2027-01-04 09.05.cubbysort'],
  ['تفاحة 🍌', 'تفاحة 🍌 2027-01-04 09.05.cubbysort'],
  ['???', '2027-01-04 09.05.cubbysort'],
])('names the file for %j', (subject, expectedName) => {
  expect(createFileName(subject, DATE, 'cubbysort')).toBe(expectedName);
});

it('stays within 255 bytes', () => {
  const fileName = createFileName('🍌'.repeat(70), DATE, 'cubbysort');

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
