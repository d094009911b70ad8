import { isDrawn } from '@vilacopa/engine/lifecycle';
import type { Match } from '@vilacopa/engine/model';
import { getMatchDate, listMatchDates, selectDefaultDate } from '@vilacopa/engine/schedule';
import { compareOptionalStrings } from '@vilacopa/engine/text';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ChampionCard } from '@/components/football/HighlightCard';
import { MatchCard } from '@/components/football/MatchCard';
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
  return (
    <>
      <DateBanner
        dates={dates}
        liveDates={liveDates}
        selectedDate={selectedDate}
        today={today}
        onSelect={setChosenDate}
      />
      <FlatList
        key={selectedDate}
        {...SCROLL_PROPS}
        contentContainerStyle={[SCROLL_PROPS.contentContainerStyle, styles.list]}
        data={view.matches
          .filter((match) => getMatchDate(match) === selectedDate)
          .sort(compareMatches)}
        initialNumToRender={5}
        maxToRenderPerBatch={4}
        windowSize={5}
        ListHeaderComponent={
          view.status === 'finished' ? (
            <ChampionCard competition={view} />
          ) : (
            <MyEntries view={view} />
          )
        }
        renderItem={({ item }) => <MatchCard competition={view} match={item} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: 0, gap: spacing.sm } });
