import { batchCalls } from './batchCalls';

it('answers concurrent calls from one batch', async () => {
  const runBatch = jest.fn(async (numbers) => numbers.map((number) => number * 2));
  const doubleNumber = batchCalls(runBatch);

  expect(await Promise.all([doubleNumber(1), doubleNumber(2)])).toEqual([2, 4]);
  expect(runBatch).toHaveBeenCalledTimes(1);
});

it('starts a new batch after a failed one', async () => {
  const runBatch = jest
    .fn()
    .mockRejectedValueOnce(new Error('Aborted'))
    .mockResolvedValue(['text']);
  const readValue = batchCalls(runBatch);
  await expect(readValue('a')).rejects.toThrow('Aborted');

  expect(await readValue('b')).toBe('text');
});
