import { buildChampionshipPath } from '@vilacopa/contract/links';
import type { Championship } from '@vilacopa/engine/model';
import { useTranslation } from 'react-i18next';
import { useShareLink } from '@/hooks/useShareLink';

export function useShareChampionship({ name, code, status }: Championship): () => void {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  return () =>
    shareLink(
      t(status === 'registration' ? 'share.registerText' : 'share.followText', { name }),
      buildChampionshipPath(code),
    );
}
