import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export async function sharePicture(view: View, title: string): Promise<void> {
  const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
  // iOS returns a path and Android a URL; expo-sharing requires a file URL.
  const fileUrl = location.startsWith('file://') ? location : `file://${location}`;
  await shareAsync(fileUrl, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
}
