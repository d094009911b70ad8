import { findLatestEvent, isSecondYellow, requiresPenalties } from '@vilacopa/engine/match';
import type { Team } from '@vilacopa/engine/model';
import { SIDES } from '@vilacopa/engine/result';
import { getTeam } from '@vilacopa/engine/view';
import { useKeepAwake } from 'expo-keep-awake';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EventIcon } from '@/components/football/EventIcon';
import { Button, Column, Icon, requestConfirmation, Row, Text, Touchable } from '@/components/kit';
import { describeEvent, describeMatch } from '@/i18n/football';
import { playSelectionHaptic } from '@/motion/haptics';
import { useRecordAction, useSubmitAction } from '@/queries/match-commands';
import { getTeamPalette } from '@/theme/team-palette';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { AddEventSheet } from './AddEventSheet';
import type { MatchProps } from './match-props';
import { PenaltiesSheet } from './PenaltiesSheet';
import { QuickEventSheet, type QuickEvent } from './QuickEventSheet';

const TeamPad = memo(function TeamPad({
  team,
  teamLabel,
  onSelect,
}: {
  team: Team;
  teamLabel: string;
  onSelect: (event: QuickEvent) => void;
}) {
  const { t } = useTranslation();
  const { fill, textOnFill, accent } = getTeamPalette(team.colour);
  const selectType = (type: QuickEvent['type']) => {
    playSelectionHaptic();
    onSelect({ type, teamId: team.id });
  };
  return (
    <Column grow>
      <Touchable
        onPress={() => selectType('goal')}
        style={[styles.goalButton, { backgroundColor: fill, borderColor: accent }]}
      >
        <Icon name="ball" size={22} color={textOnFill} />
        <Text
          variant="heading"
          numberOfLines={2}
          style={{ color: textOnFill }}
        >{`${t('event.goal')} ${teamLabel}`}</Text>
      </Touchable>
      <Row>
        {(['yellow', 'red', 'sub'] as const).map((type) => (
          <Touchable
            key={type}
            aria-label={`${t(`event.${type}`)} ${teamLabel}`}
            onPress={() => selectType(type)}
            style={styles.eventButton}
          >
            <EventIcon type={type} />
          </Touchable>
        ))}
      </Row>
    </Column>
  );
});

export function MatchPad({ view, match }: MatchProps) {
  const { t } = useTranslation();
  const recordAction = useRecordAction(view.code, match.id);
  const submitAction = useSubmitAction(view.code, match.id);
  const [quickEvent, setQuickEvent] = useState<QuickEvent | null>(null);
  const [openSheet, setOpenSheet] = useState<'event' | 'penalties' | null>(null);
  const teams = SIDES.map((side) => getTeam(view, match[`${side}TeamId`]));
  const areShortNamesEqual = new Set(teams.map(({ shortName }) => shortName)).size === 1;
  const latestEvent = findLatestEvent(match.events);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  async function confirmUndo(): Promise<void> {
    if (!latestEvent) return;
    const consequence = isSecondYellow(match.events, latestEvent)
      ? `\n${t('pad.undoSecondYellow')}`
      : '';
    const request = {
      title: t('pad.undoTitle'),
      message: describeEvent(view, latestEvent) + consequence,
      confirmLabel: t('command.undoEvent'),
      isDestructive: true,
    };
    if (await requestConfirmation(request))
      recordAction({ kind: 'undoEvent', eventId: latestEvent.id });
  }

  async function confirmFinish(): Promise<void> {
    if (requiresPenalties(match)) return setOpenSheet('penalties');
    const request = {
      title: t('pad.finishTitle'),
      message: describeMatch(view, match),
      confirmLabel: t('pad.finish'),
    };
    if (await requestConfirmation(request)) recordAction({ kind: 'finishMatch' });
  }

  const sheetProps = { view, match, onClose: () => setOpenSheet(null) };
  return (
    <>
      <Row>
        {teams.map((team) => (
          <TeamPad
            key={team.id}
            team={team}
            teamLabel={areShortNamesEqual ? team.name : team.shortName}
            onSelect={setQuickEvent}
          />
        ))}
      </Row>
      <Row wrap>
        <Button
          grow
          variant="secondary"
          icon="undo"
          label={t('command.undoEvent')}
          disabled={!latestEvent}
          onPress={confirmUndo}
        />
        <Button
          grow
          variant="secondary"
          icon="add"
          label={t('pad.addEvent')}
          onPress={() => setOpenSheet('event')}
        />
        <Button
          grow
          variant="secondary"
          icon="whistle"
          label={t('pad.finish')}
          onPress={confirmFinish}
        />
      </Row>
      {quickEvent && (
        <QuickEventSheet
          view={view}
          match={match}
          initialEvent={quickEvent}
          onClose={() => setQuickEvent(null)}
        />
      )}
      {openSheet === 'event' && <AddEventSheet {...sheetProps} />}
      {openSheet === 'penalties' && (
        <PenaltiesSheet
          {...sheetProps}
          onSubmit={(penalties) => submitAction({ kind: 'finishMatch', ...penalties })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  goalButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  eventButton: {
    flex: 1,
    alignItems: 'center',
    minHeight: sizes.control,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceRaised,
  },
});
