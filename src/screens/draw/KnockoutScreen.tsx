import { findQualifierId, listBracketNodes } from '@vilacopa/engine/bracket';
import { findTeam } from '@vilacopa/engine/view';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/kit';
import { Screen } from '@/components/layout/Screen';
import { describeBracketSlot, describeTeamSource } from '@/i18n/football';
import { useRootNavigation } from '@/navigation/types';
import { withChampionship, type ViewProps } from '@/navigation/withChampionship';
import { useChampionshipAction } from '@/queries/championships';
import { usePendingItems } from '@/runtime/context';
import { DrawCard } from './DrawCard';

function KnockoutPreview({ view }: ViewProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { mutate, isPending } = useChampionshipAction(view.id);
  // The server would pair the teams from its own tables and then reject the unsent results.
  const hasUnsentResults = usePendingItems(view.code).length > 0;
  const generateKnockout = () =>
    mutate('generateKnockout', {
      onSuccess: () => navigation.popTo('Championship', { code: view.code, screen: 'Bracket' }),
    });

  return (
    <Screen
      title={t('knockout.generate')}
      subtitle={view.name}
      footer={
        <Button
          icon="trophy"
          label={t('knockout.confirm')}
          disabled={hasUnsentResults}
          isLoading={isPending}
          onPress={generateKnockout}
        />
      }
    >
      <Notice
        tone="warning"
        message={t(hasUnsentResults ? 'knockout.unsent' : 'knockout.locksGroups')}
      />
      {listBracketNodes(view)
        .filter(({ home }) => home.type === 'group')
        .map(({ stage, slot, home, away }) => (
          <DrawCard
            key={slot}
            title={describeBracketSlot(stage, slot)}
            slots={[home, away].map((source) => ({
              team: findTeam(view, findQualifierId(view, source)),
              detail: describeTeamSource(source),
            }))}
          />
        ))}
    </Screen>
  );
}

export const KnockoutScreen = withChampionship(KnockoutPreview, { isOwnerOnly: true });
