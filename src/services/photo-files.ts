import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** React Native's FormData takes a file by URI, where a browser's takes a Blob. */
export type FormDataFile = Blob | { uri: string; name: string; type: string };

/** Photos that wait for upload, by id. Paths are resolved on use: an app update can move them. */
export interface PhotoFiles {
  /** Shrinks the image at `sourceUri` and stores it outside the cache directory. */
  storePhoto(photoId: string, sourceUri: string): Promise<void>;
  getPhotoUri(photoId: string): string | null;
  readUploadFile(photoId: string): Promise<FormDataFile>;
  listPhotoIds(): string[];
  deletePhoto(photoId: string): void;
}

const MAX_DIMENSION_PX = 1600;

const getPhotoDirectory = () => new Directory(Paths.document, 'photos');
const getPhotoFile = (photoId: string) => new File(getPhotoDirectory(), `${photoId}.jpg`);

async function shrinkImage(sourceUri: string) {
  const image = await ImageManipulator.manipulate(sourceUri).renderAsync();
  if (Math.max(image.width, image.height) <= MAX_DIMENSION_PX) return image;
  const size =
    image.width > image.height ? { width: MAX_DIMENSION_PX } : { height: MAX_DIMENSION_PX };
  const shrunkImage = await ImageManipulator.manipulate(image).resize(size).renderAsync();
  image.release();
  return shrunkImage;
}

export const photoFiles: PhotoFiles = {
  async storePhoto(photoId, sourceUri) {
    const image = await shrinkImage(sourceUri);
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    getPhotoDirectory().create({ idempotent: true });
    await new File(uri).move(getPhotoFile(photoId));
  },
  getPhotoUri(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? file.uri : null;
  },
  async readUploadFile(photoId) {
    return { uri: getPhotoFile(photoId).uri, name: 'photo.jpg', type: 'image/jpeg' };
  },
  listPhotoIds() {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map((file) => file.name.replace('.jpg', '')) : [];
  },
  deletePhoto(photoId) {
    const file = getPhotoFile(photoId);
    if (file.exists) file.delete();
  },
};
