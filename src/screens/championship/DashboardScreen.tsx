import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Column } from '@/components/kit';
import type { DashboardTabParams } from '@/navigation/types';
import { UpdateWhenFocused, withChampionship, type ViewProps } from '@/navigation/withChampionship';
import { BracketTab } from '@/screens/bracket/BracketTab';
import { MatchesTab } from '@/screens/schedule/MatchesTab';
import { StandingsTab } from '@/screens/standings/StandingsTab';
import { StatsTab } from '@/screens/stats/StatsTab';
import { TeamsTab } from '@/screens/teams/TeamsTab';
import { DashboardHeader } from './DashboardHeader';
import { DashboardTabBar } from './DashboardTabBar';
import { NextStepBar } from './NextStepBar';

const Tab = createBottomTabNavigator<DashboardTabParams>();

export const DashboardScreen = withChampionship(function Dashboard({ view }: ViewProps) {
  return (
    <Column gap="none" grow>
      <DashboardHeader view={view} />
      <Tab.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <UpdateWhenFocused>{children}</UpdateWhenFocused>}
        tabBar={(props) => (
          <>
            <NextStepBar view={view} isMatchesTab={props.state.index === 0} />
            <DashboardTabBar {...props} />
          </>
        )}
      >
        <Tab.Screen name="Matches">{() => <MatchesTab view={view} />}</Tab.Screen>
        {view.format === 'groups_knockout' && (
          <Tab.Screen name="Standings">{() => <StandingsTab view={view} />}</Tab.Screen>
        )}
        <Tab.Screen name="Bracket">{() => <BracketTab view={view} />}</Tab.Screen>
        <Tab.Screen name="Stats">{() => <StatsTab view={view} />}</Tab.Screen>
        <Tab.Screen name="Teams">{() => <TeamsTab view={view} />}</Tab.Screen>
      </Tab.Navigator>
    </Column>
  );
});
