import { createObjectUrlCache } from './createObjectUrlCache';

beforeEach(() => {
  URL.createObjectURL = (blob) => `blob:${blob}`;
  URL.revokeObjectURL = jest.fn();
});

it('revokes the least recently used URL beyond its capacity', () => {
  const cache = createObjectUrlCache(2);
  cache.addBlob('images/a', 'a');
  cache.addBlob('images/b', 'b');
  cache.getUrl('images/a');

  cache.addBlob('images/c', 'c');

  expect(URL.revokeObjectURL.mock.calls).toEqual([['blob:b']]);
  expect(cache.getUrl('images/b')).toBeUndefined();
});

it('gives concurrent loads of one path the same URL', () => {
  const cache = createObjectUrlCache(2);
  cache.addBlob('images/a', 'first');

  expect(cache.addBlob('images/a', 'second')).toBe('blob:first');
});
