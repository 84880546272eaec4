import { getLabelFromFileName } from './getLabelFromFileName';

it.each([
  ['red_apple.png', 'Red apple'],
  ['fire-engine.JPG', 'Fire engine'],
  ['T-shirt.png', 'T-shirt'],
  ['Yo-yo.png', 'Yo-yo'],
  ['Teddy bear (2).webp', 'Teddy bear'],
  ['cat - Copy.jpeg', 'Cat'],
  ['cat_001.png', 'Cat 001'],
  ['picnic.jpg', 'Picnic'],
  ['window.jpg', 'Window'],
  ['wine.jpg', 'Wine'],
  ['りんご.png', 'りんご'],
  ['pin\u0303a.png', 'Piña'],
  ['b.png', 'b'],
  ['7.png', '7'],
  ['2.25.png', '2.25'],
  ['5-3.png', '5-3'],
])('derives a label from %s', (fileName, expectedLabel) => {
  expect(getLabelFromFileName(fileName)).toBe(expectedLabel);
});

it.each([
  '',
  'IMG_2041.HEIC',
  'IMG_E2041.JPG',
  'IMG-20270104-WA0003.jpg',
  'DSC01234.JPG',
  'PXL_20270104_091500123.jpg',
  '20270104_091500.jpg',
  '1000012345.jpg',
  '001-002.jpg',
  'image.png',
  'Screenshot 2027-01-04 at 09.15.00.png',
  'WhatsApp Image 2027-01-04.jpeg',
  '7C9E6679-7425-40DE-944B-E07FC1F90AE7.jpg',
])('derives no label from the generated name "%s"', (fileName) => {
  expect(getLabelFromFileName(fileName)).toBe('');
});
