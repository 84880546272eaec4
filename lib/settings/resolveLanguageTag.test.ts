import { resolveLanguageTag } from './resolveLanguageTag';

it.each([
  [undefined, ['es-MX', 'en-US'], 'es-MX'],
  [undefined, ['ca-ES', 'es-419'], 'es-419'],
  [undefined, ['es'], 'es-ES'],
  [undefined, ['ja-JP'], 'en-GB'],
  [undefined, ['en-US@posix'], 'en-US'],
  ['en', ['es-MX', 'en-US'], 'en-US'],
  ['es', ['en-US'], 'es-ES'],
])('resolves the choice %s on a device with %j to %s', (chosenCode, deviceTags, expectedTag) => {
  expect(resolveLanguageTag(chosenCode, deviceTags)).toBe(expectedTag);
});
