import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { discardFile, formFile } from './localFiles';

// Enough for a menu's small print, and far below the upload limit at this quality.
const LONGEST_SIDE = 2400;
const JPEG_QUALITY = 0.85;

/**
 * Opens the camera or the library. The system's library picker needs no permission.
 * @param {'camera' | 'library'} source
 * @returns {Promise<{photo?: {uri: string, width: number, height: number}, denied?: boolean}>} Empty if cancelled.
 */
export async function choosePhoto(source) {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { denied: true };
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launch({ mediaTypes: ['images'] });
  return { photo: assets?.[0] };
}

async function shrunkToJpeg({ uri, width, height }) {
  const editing = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) editing.resize({ [width > height ? 'width' : 'height']: LONGEST_SIDE });
  const image = await editing.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    editing.release();
    image.release();
  }
}

/** A chosen photo as a small JPEG for a form. The picker's copy is removed at once, and this one by `discard`. */
export async function jpegForUpload(photo) {
  const uri = await shrunkToJpeg(photo).finally(() => discardFile(photo.uri));
  return { file: await formFile(uri, 'photo.jpg', 'image/jpeg'), discard: () => discardFile(uri) };
}
