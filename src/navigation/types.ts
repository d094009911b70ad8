import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type DashboardTabParams = Record<
  'Matches' | 'Standings' | 'Bracket' | 'Stats' | 'Teams',
  undefined
>;

export type RootStackParams = {
  Home: undefined;
  SignIn: undefined;
  Account: undefined;
  CreateChampionship: undefined;
  Championship: { code: string; screen?: keyof DashboardTabParams };
  EditChampionship: { code: string };
  Match: { code: string; matchId: string };
  Team: { code: string; teamId: string };
  Registrations: { code: string };
  RegisterTeam: { code: string };
  Entry: { code: string; entryId: string };
  Draw: { code: string };
  Knockout: { code: string };
  Schedule: { code: string };
  MyTeams: undefined;
  TeamEditor: { teamId?: string } | undefined;
  PasteSquad: { teamId: string };
  Invite: { token: string };
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParams>>();
}
