import { MAX_SQUAD_TEXT_LENGTH, parseSquad, type SquadLine } from '@vilacopa/engine/squad';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PlayerRow } from '@/components/football/PlayerRow';
import { Button, ListCard, ListRow, Notice, SectionTitle, TextField } from '@/components/kit';
import { PendingScreen, UnavailableScreen } from '@/components/layout/PendingState';
import { Screen } from '@/components/layout/Screen';
import { useDiscardGuard } from '@/forms/useDiscardGuard';
import type { ScreenProps } from '@/navigation/types';
import { useImportPlayers } from '@/queries/players';
import { useMyTeams } from '@/queries/teams';

const MAX_PREVIEW_LINE_COUNT = 100;

function PreviewRow({ line }: { line: SquadLine }) {
  const { t } = useTranslation();
  if (line.type === 'player')
    return (
      <PlayerRow
        player={line.player}
        detail={line.isPositionAssumed && t('squad.positionAssumed')}
      />
    );
  if (line.type === 'heading')
    return <ListRow icon="note" title={line.text} subtitle={t('squad.headingSkipped')} />;
  return (
    <ListRow
      icon="warning"
      isDestructive
      title={line.text}
      subtitle={t('squad.lineIssue', {
        line: line.lineNumber,
        issue: t(`squadIssue.${line.issue}`),
      })}
    />
  );
}

export function PasteSquadScreen({ navigation, route: { params } }: ScreenProps<'PasteSquad'>) {
  const { t } = useTranslation();
  const teamsQuery = useMyTeams();
  const { mutate, isPending } = useImportPlayers(params.teamId);
  const [text, setText] = useState('');
  useDiscardGuard(text.trim() !== '' && !isPending);

  const team = teamsQuery.data?.find(({ id }) => id === params.teamId);
  if (!team)
    return teamsQuery.isSuccess ? (
      <UnavailableScreen reason="team" />
    ) : (
      <PendingScreen state={teamsQuery} />
    );

  const isTooLong = text.length > MAX_SQUAD_TEXT_LENGTH;
  // While saving, the refetched squad already contains the pasted numbers.
  const usedNumbers = isPending ? [] : team.players.map(({ number }) => number);
  const lines = isTooLong ? [] : parseSquad(text, usedNumbers);
  const players = lines.flatMap((line) => (line.type === 'player' ? [line.player] : []));
  const invalidLines = lines.filter(({ type }) => type === 'invalid');
  const previewLines = [...invalidLines, ...lines.filter(({ type }) => type !== 'invalid')].slice(
    0,
    MAX_PREVIEW_LINE_COUNT,
  );

  return (
    <Screen
      title={t('squad.paste')}
      subtitle={team.name}
      footer={
        <Button
          label={t('squad.addPlayers', { count: players.length })}
          disabled={players.length === 0 || invalidLines.length > 0}
          isLoading={isPending}
          onPress={() => mutate(players, { onSuccess: () => navigation.goBack() })}
        />
      }
    >
      <TextField
        label={t('squad.list')}
        hint={t('squad.listHint')}
        error={isTooLong ? t('squad.listTooLong') : undefined}
        placeholder={t('squad.listExample')}
        multiline
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      {invalidLines.length > 0 && (
        <Notice tone="warning" message={t('squad.fixLines', { count: invalidLines.length })} />
      )}
      {lines.length > 0 && (
        <>
          <SectionTitle>{t('squad.preview')}</SectionTitle>
          <ListCard>
            {previewLines.map((line) => (
              <PreviewRow key={line.lineNumber} line={line} />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { height: 168 } });
