import { t } from 'i18next';
import { showErrorToast, showToast } from '@/components/kit/Toast';
import { useRuntime } from '@/runtime/context';
import { shareLink } from '@/services/share-link';

export function useShareLink(): (text: string, path: string) => void {
  const { publicUrl } = useRuntime().services.backend;
  return (text, path) => {
    shareLink(text, publicUrl + path).then((result) => {
      if (result === 'copied') showToast(t('share.linkCopied'));
    }, showErrorToast);
  };
}
