import { Share } from 'react-native';

/** Uses React Native's `Share`, because expo-sharing accepts only local files on phones. */
export async function shareLink(text: string, url: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: `${text}\n${url}` });
  return 'shared';
}
