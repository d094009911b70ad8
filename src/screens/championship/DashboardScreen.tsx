import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { Column } from '@/components/kit';
import type { DashboardTabParams } from '@/navigation/types';
import { withChampionship, type ViewProps } from '@/navigation/withChampionship';
import { BracketTab } from '@/screens/bracket/BracketTab';
import { MatchesTab } from '@/screens/schedule/MatchesTab';
import { StandingsTab } from '@/screens/standings/StandingsTab';
import { StatsTab } from '@/screens/stats/StatsTab';
import { TeamsTab } from '@/screens/teams/TeamsTab';
import { DashboardHeader } from './DashboardHeader';
import { DashboardTabBar } from './DashboardTabBar';
import { NextStepBar } from './NextStepBar';
import { TabPanel } from './TabPanel';

const Tab = createBottomTabNavigator<DashboardTabParams>();

// Memoized, because the navigator renders every tab again on each switch.
const TABS = {
  Matches: memo(MatchesTab),
  Standings: memo(StandingsTab),
  Bracket: memo(BracketTab),
  Stats: memo(StatsTab),
  Teams: memo(TeamsTab),
};

export const DashboardScreen = withChampionship(function Dashboard({ view }: ViewProps) {
  return (
    <Column gap="none" grow>
      <DashboardHeader view={view} />
      <Tab.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false, lazy: false }}
        screenLayout={({ children }) => <TabPanel>{children}</TabPanel>}
        tabBar={(props) => (
          <>
            <NextStepBar view={view} isMatchesTab={props.state.index === 0} />
            <DashboardTabBar {...props} />
          </>
        )}
      >
        <Tab.Screen name="Matches">
          {() => <TABS.Matches key={view.status} view={view} />}
        </Tab.Screen>
        {view.format === 'groups_knockout' && (
          <Tab.Screen name="Standings">{() => <TABS.Standings view={view} />}</Tab.Screen>
        )}
        <Tab.Screen name="Bracket">{() => <TABS.Bracket view={view} />}</Tab.Screen>
        <Tab.Screen name="Stats">{() => <TABS.Stats view={view} />}</Tab.Screen>
        <Tab.Screen name="Teams">{() => <TABS.Teams view={view} />}</Tab.Screen>
      </Tab.Navigator>
    </Column>
  );
});
