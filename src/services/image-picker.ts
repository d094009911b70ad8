import { LIMITS } from '@vilacopa/engine/model';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { openLocalFile } from './local-file';
import type { ImagePicker } from './types';

async function resizeImage(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Measured after decoding, because the picker may report zero or unrotated dimensions.
  const { width, height } = await context.renderAsync();
  const longerSide = Math.min(Math.max(width, height), LIMITS.crestSidePixels.max);
  const image = await context
    .resize(width >= height ? { width: longerSide } : { height: longerSide })
    .renderAsync();
  // PNG keeps transparency.
  return (await image.saveAsync({ format: SaveFormat.PNG })).uri;
}

export const imagePicker: ImagePicker = {
  async pickImage(source) {
    // The system's photo picker runs outside the app and needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
      return { status: 'denied' };
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: ['images'] })).assets?.[0];
    if (!asset) return { status: 'cancelled' };
    return { status: 'picked', file: await openLocalFile(await resizeImage(asset.uri)) };
  },
};
