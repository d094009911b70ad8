import { formatAmount } from '@vilacopa/engine/money';
import { listPixKeyCandidates } from '@vilacopa/engine/pix';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '@/components/layout/PendingState';
import { useRootNavigation } from '@/navigation/types';
import { withChampionship, type ViewProps } from '@/navigation/withChampionship';
import { useChampionshipSettings, useUpdateChampionship } from '@/queries/championships';
import { ChampionshipForm } from './ChampionshipForm';

function EditChampionship({ view }: ViewProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: settings, error, refetch } = useChampionshipSettings(view.id);
  const updateChampionship = useUpdateChampionship(view.id);
  if (!settings) return <PendingScreen state={{ error, refetch }} />;

  const pixKey = settings.pixKey ?? '';
  return (
    <ChampionshipForm
      title={t('form.editTitle')}
      status={view.status}
      defaultValues={{
        ...settings,
        feeCents: settings.feeCents > 0 ? formatAmount(settings.feeCents) : '',
        halfMinutes: String(settings.halfMinutes),
        pixKey,
        pixKeyType: listPixKeyCandidates(pixKey).find(({ key }) => key === pixKey)?.type ?? null,
        pixRecipient: settings.pixRecipient ?? '',
      }}
      onSubmit={(values) => updateChampionship.mutateAsync(values).then(() => navigation.goBack())}
    />
  );
}

export const EditChampionshipScreen = withChampionship(EditChampionship, { isOwnerOnly: true });
