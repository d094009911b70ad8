import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, requestConfirmation, showErrorToast } from '@/components/kit';
import { Sheet } from '@/components/kit/Sheet';
import { withPortal } from '@/components/kit/withPortal';
import { useRootNavigation } from '@/navigation/types';
import type { ViewProps } from '@/navigation/withChampionship';
import { useDeleteChampionship } from '@/queries/championships';

export const ChampionshipMenuSheet = withPortal(function ChampionshipMenuSheet({
  view,
  onClose,
}: ViewProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const deleteChampionship = useDeleteChampionship(view.id);

  function openScreen(name: 'EditChampionship' | 'Registrations' | 'Schedule'): void {
    onClose();
    navigation.navigate(name, { code: view.code });
  }

  async function confirmDeletion(): Promise<void> {
    const request = {
      title: t('common.deleteTitle', { name: view.name }),
      message: t('common.irreversible'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (!(await requestConfirmation(request))) return;
    await deleteChampionship
      .mutateAsync()
      .then(() => navigation.navigate('Home', undefined, { pop: true }), showErrorToast);
  }

  return (
    <Sheet
      title={t('dashboard.manage')}
      subtitle={`${t('dashboard.code')}: ${view.code}`}
      onClose={onClose}
    >
      <ListCard>
        <ListRow
          icon="edit"
          title={t('form.editTitle')}
          onPress={() => openScreen('EditChampionship')}
        />
        <ListRow
          icon="players"
          title={t('registrations.title')}
          onPress={() => openScreen('Registrations')}
        />
        {view.matches.some(({ status }) => status === 'scheduled') && (
          <ListRow
            icon="calendar"
            title={t('schedule.title')}
            onPress={() => openScreen('Schedule')}
          />
        )}
        {view.status === 'draft' && (
          <ListRow
            icon="delete"
            isDestructive
            title={t('dashboard.deleteDraft')}
            onPress={confirmDeletion}
          />
        )}
      </ListCard>
    </Sheet>
  );
});
