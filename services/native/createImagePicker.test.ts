import '@/test/expo/mockExpoModules';

import { addFile, disk } from '@/test/expo/disk';
import { pickers } from '@/test/expo/pickers';

import { createImagePicker } from './createImagePicker';

jest.mock('./waitForDismissal');

const picker = createImagePicker();
const SINGLE_PICK_OPTIONS = { isMultiple: false };

beforeEach(() => {
  pickers.selection = [
    { name: 'apple.jpg', text: 'apple' },
    { name: 'pear.jpg', text: 'pear' },
  ];
});

describe.each(['photoLibrary', 'camera', 'files'])('%s', (source) => {
  it('returns one readable file', async () => {
    const { files } = await picker.pickImages(source, SINGLE_PICK_OPTIONS);

    expect(files).toMatchObject([{ name: 'apple.jpg', sizeBytes: 5 }]);
    expect(await files[0].readText()).toBe('apple');
  });

  it("deletes the picker's copy on release", async () => {
    const { files } = await picker.pickImages(source, SINGLE_PICK_OPTIONS);

    await files[0].releaseFile();

    expect(disk.files.size).toBe(0);
  });

  it('reports a cancel', async () => {
    pickers.selection = [];

    expect(await picker.pickImages(source, SINGLE_PICK_OPTIONS)).toEqual({ status: 'canceled' });
  });

  it('is not denied before the first prompt', async () => {
    pickers.promptAnswer = 'denied';

    expect(await picker.isPermissionDenied(source)).toBe(false);
  });
});

it.each(['photoLibrary', 'files'])('picks several images from %s', async (source) => {
  const { files } = await picker.pickImages(source, { isMultiple: true });

  expect(files.map(({ name }) => name)).toEqual(['apple.jpg', 'pear.jpg']);
});

it.each(['photoLibrary', 'camera'])('reports a denied %s permission', async (source) => {
  pickers.promptAnswer = 'denied';

  expect(await picker.pickImages(source, SINGLE_PICK_OPTIONS)).toEqual({ status: 'denied' });
  expect(await picker.isPermissionDenied(source)).toBe(true);
});

it.each(['photoLibrary', 'files'])(
  'keeps the rest when one of %s cannot be opened',
  async (source) => {
    pickers.selection[0] = { name: 'offline.jpg' };

    const { files } = await picker.pickImages(source, { isMultiple: true });

    await expect(files[0].readBytes(0, 1)).rejects.toThrow('does not exist');
    expect(await files[1].readText()).toBe('pear');
  },
);

it('picks from files while photo access is denied', async () => {
  pickers.permissions.mediaLibrary = 'denied';

  expect(await picker.pickImages('files', SINGLE_PICK_OPTIONS)).toMatchObject({ status: 'picked' });
});

it('reports the camera as denied when Android 9 is refused the storage permission', async () => {
  pickers.isLegacyStoragePermissionDenied = true;

  expect(await picker.pickImages('camera', SINGLE_PICK_OPTIONS)).toEqual({ status: 'denied' });
});

it('gives a photo without a file name an empty name', async () => {
  pickers.selection = [{ name: null, text: 'photo' }];

  expect(await picker.pickImages('camera', SINGLE_PICK_OPTIONS)).toMatchObject({
    files: [{ name: '' }],
  });
});

describe('getPendingImages', () => {
  it('is empty after a normal start', async () => {
    expect(await picker.getPendingImages()).toEqual([]);
  });

  it('returns the photo that was taken while the activity was destroyed', async () => {
    const uri = addFile('file:///app/Caches/photo.jpg', 'photo');
    pickers.pendingResult = { canceled: false, assets: [{ uri, fileName: 'photo.jpg' }] };

    expect(await picker.getPendingImages()).toMatchObject([{ name: 'photo.jpg' }]);
  });

  it('rejects when the pending pick failed', async () => {
    pickers.pendingResult = { code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read' };

    await expect(picker.getPendingImages()).rejects.toThrow('ERR_FAILED_TO_READ_FILE');
  });
});
