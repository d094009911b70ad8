import { domToPng } from 'modern-screenshot';
import type { View } from 'react-native';

const PIXEL_RATIO = 3;

export async function sharePicture(view: View, title: string): Promise<void> {
  const link = document.createElement('a');
  // A React Native Web ref is the DOM element.
  link.href = await domToPng(view as unknown as HTMLElement, { scale: PIXEL_RATIO });
  link.download = `${title}.png`;
  link.click();
}
