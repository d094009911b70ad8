import { setStringAsync } from 'expo-clipboard';

export async function shareLink(text: string, url: string): Promise<'shared' | 'copied'> {
  if (!('share' in navigator)) {
    await setStringAsync(url);
    return 'copied';
  }
  await navigator.share({ text, url }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}
