import { convertCropToPixels, scaleToLongEdge } from './imageGeometry';

describe('scaleToLongEdge', () => {
  it('keeps the aspect ratio', () => {
    const size = scaleToLongEdge({ width: 3024, height: 4032 }, 1024);

    expect(size).toEqual({ width: 768, height: 1024 });
  });

  it('never rounds an edge to zero', () => {
    expect(scaleToLongEdge({ width: 9000, height: 1 }, 1024)).toEqual({ width: 1024, height: 1 });
  });
});

describe('convertCropToPixels', () => {
  const SIZE = { width: 101, height: 50 };

  it('stays inside the image when both the offset and the width round up', () => {
    const crop = convertCropToPixels({ x: 0.5, y: 0.2, width: 0.5, height: 0.4 }, SIZE);

    expect(crop).toEqual({ x: 51, y: 10, width: 50, height: 20 });
  });

  it('keeps at least one pixel', () => {
    const crop = convertCropToPixels({ x: 1, y: 1, width: 0, height: 0 }, SIZE);

    expect(crop).toEqual({ x: 100, y: 49, width: 1, height: 1 });
  });
});
