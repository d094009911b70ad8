import { isDrawn } from '@vilacopa/engine/lifecycle';
import type { Match } from '@vilacopa/engine/model';
import { getMatchDate, listMatchDates, selectDefaultDate } from '@vilacopa/engine/schedule';
import { compareOptionalStrings } from '@vilacopa/engine/text';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ChampionCard } from '@/components/football/HighlightCard';
import { MatchCard } from '@/components/football/MatchCard';
import { ProgressiveList } from '@/components/layout/ProgressiveList';
import { SCROLL_PROPS } from '@/components/layout/Screen';
import { useToday } from '@/hooks/useServerTime';
import type { ViewProps } from '@/navigation/withChampionship';
import { Overview } from '@/screens/championship/Overview';
import { MyEntries } from '@/screens/registration/MyEntries';
import { spacing } from '@/theme/tokens';
import { DateBanner } from './DateBanner';

const STATUS_ORDER = ['in_progress', 'scheduled', 'finished'];

function compareMatches(left: Match, right: Match): number {
  return (
    STATUS_ORDER.indexOf(left.status) - STATUS_ORDER.indexOf(right.status) ||
    compareOptionalStrings(left.kickoff, right.kickoff)
  );
}

export function MatchesTab({ view }: ViewProps) {
  const today = useToday(view.timeZone);
  const [chosenDate, setChosenDate] = useState<string | null>();
  if (!isDrawn(view)) return <Overview view={view} />;

  const dates = listMatchDates(view.matches);
  const selectedDate =
    chosenDate !== undefined && dates.includes(chosenDate)
      ? chosenDate
      : selectDefaultDate(view.matches, today);
  const liveDates = listMatchDates(view.matches.filter(({ status }) => status === 'in_progress'));
  const dayMatches = view.matches
    .filter((match) => getMatchDate(match) === selectedDate)
    .sort(compareMatches);
  return (
    <>
      <DateBanner
        dates={dates}
        liveDates={liveDates}
        selectedDate={selectedDate}
        today={today}
        onSelect={setChosenDate}
      />
      <ScrollView
        key={selectedDate}
        {...SCROLL_PROPS}
        contentContainerStyle={[SCROLL_PROPS.contentContainerStyle, styles.list]}
      >
        {view.status === 'finished' ? (
          <ChampionCard competition={view} />
        ) : (
          <MyEntries view={view} />
        )}
        <ProgressiveList initialCount={6}>
          {dayMatches.map((match) => (
            <MatchCard key={match.id} competition={view} match={match} />
          ))}
        </ProgressiveList>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: spacing.sm, gap: spacing.sm } });
