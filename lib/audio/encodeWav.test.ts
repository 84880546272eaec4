import { encodeWav } from './encodeWav';

it('writes the header of a mono 16-bit PCM file', () => {
  const wav = Buffer.from(encodeWav(new Float32Array(2), 8000));

  expect(wav.toString('latin1', 0, 44)).toBe(
    'RIFF\x28\0\0\0WAVEfmt \x10\0\0\0\x01\0\x01\0\x40\x1f\0\0\x80\x3e\0\0\x02\0\x10\0data\x04\0\0\0',
  );
});

it('scales samples and clips those out of range', () => {
  const wav = encodeWav(Float32Array.of(0.5, 2, -2), 8000);

  expect([...new Int16Array(wav.buffer, 44)]).toEqual([16_384, 32_767, -32_767]);
});
