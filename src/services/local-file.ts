import { File } from 'expo-file-system';

/** Expo's fetch accepts a `File` as a form part but throws on React Native's `{ uri }` objects. */
export async function openLocalFile(uri: string): Promise<Blob> {
  return new File(uri);
}
