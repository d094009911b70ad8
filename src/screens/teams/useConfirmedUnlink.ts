import type { Player } from '@vilacopa/engine/model';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/components/kit';
import { useUnlinkPlayer } from '@/queries/players';

export function useConfirmedUnlink({ id, name }: Player): () => Promise<void> {
  const { t } = useTranslation();
  const unlinkPlayer = useUnlinkPlayer(id);
  return async () => {
    const request = {
      title: t('invite.unlinkTitle', { name }),
      message: t('invite.unlinkMessage'),
      confirmLabel: t('invite.unlink'),
      isDestructive: true,
    };
    if (await requestConfirmation(request)) unlinkPlayer.mutate();
  };
}
