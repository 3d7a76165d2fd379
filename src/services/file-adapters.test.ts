import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { fileStorage } from './file-storage';
import { photoFiles } from './photo-files';
import { sharingService } from './sharing';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-print');
jest.mock('expo-sharing');

function createCacheFile(name) {
  const file = new File(Paths.cache, name);
  file.write('content');
  return file;
}

function mockImage(width, height) {
  const image = {
    width,
    height,
    release: () => {},
    saveAsync: async () => ({ uri: createCacheFile('saved.jpg').uri }),
  };
  const context = { resize: jest.fn(() => context), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

describe('photoFiles', () => {
  it.each([
    [4000, 3000, [[{ width: 1600 }]]],
    [3000, 4000, [[{ height: 1600 }]]],
    [800, 600, []],
  ])('fits a %i by %i image within 1,600 px', async (width, height, expectedResizeCalls) => {
    const context = mockImage(width, height);

    await photoFiles.storePhoto(`photo-${width}`, 'file:///camera.jpg');

    expect(context.resize.mock.calls).toEqual(expectedResizeCalls);
  });

  it('keeps a photo in the document directory, which a cleared cache does not touch', async () => {
    mockImage(800, 600);

    await photoFiles.storePhoto('photo-1', 'file:///camera.jpg');

    expect(photoFiles.getPhotoUri('photo-1')).toBe(
      new File(Paths.document, 'photos/photo-1.jpg').uri,
    );
  });

  it('resolves the upload path again after the document directory has moved', async () => {
    const documentSpy = jest.spyOn(Paths, 'document', 'get').mockReturnValue('file:///moved/');

    const { uri } = await photoFiles.readUploadFile('photo-1');
    documentSpy.mockRestore();

    expect(uri).toBe('file:///moved/photos/photo-1.jpg');
  });
});

describe('fileStorage', () => {
  it('replaces the text of a file', async () => {
    await fileStorage.writeText('cache.json', 'first');

    await fileStorage.writeText('cache.json', 'second');

    expect(await fileStorage.readText('cache.json')).toBe('second');
  });

  it('returns null for a missing file', async () => {
    expect(await fileStorage.readText('missing.json')).toBeNull();
  });
});

describe('sharingService', () => {
  it('shares a PDF under a name without path characters', async () => {
    printToFileAsync.mockResolvedValue({ uri: createCacheFile('print.pdf').uri });

    await sharingService.sharePdf('SC/14 north.pdf', '<p></p>');

    expect(shareAsync.mock.lastCall[0]).toMatch(/\/exports\/SC-14-north\.pdf$/);
  });

  it('shares the bytes of a CSV unchanged', async () => {
    const content = new Uint8Array([0xef, 0xbb, 0xbf, 0x61]);

    await sharingService.shareCsv('tasks.csv', content);

    expect(await new File(shareAsync.mock.lastCall[0]).bytes()).toEqual(content);
  });
});
