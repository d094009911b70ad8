// One lazily loaded chunk for everything that a supporter's first screen does not need. A single
// entry point matters: Metro moves code shared by several chunks back into the initial download.
export { AccountScreen } from '@/screens/account/AccountScreen';
export { InviteScreen } from '@/screens/account/InviteScreen';
export { SignInForm } from '@/screens/account/SignInForm';
export { ChampionshipMenuSheet } from '@/screens/championship/ChampionshipMenuSheet';
export { CreateChampionshipScreen } from '@/screens/championship/CreateChampionshipScreen';
export { EditChampionshipScreen } from '@/screens/championship/EditChampionshipScreen';
export { PictureSheet } from '@/screens/championship/PictureSheet';
export { DrawScreen } from '@/screens/draw/DrawScreen';
export { KnockoutScreen } from '@/screens/draw/KnockoutScreen';
export { OpenByCodeSheet } from '@/screens/home/OpenByCodeSheet';
export { EditEventSheet } from '@/screens/match/EditEventSheet';
export { MatchControls } from '@/screens/match/MatchControls';
export { MatchMenu } from '@/screens/match/MatchMenu';
export { QueueSheet } from '@/screens/match/QueueSheet';
export { EntryScreen } from '@/screens/registration/EntryScreen';
export { RegisterTeamScreen } from '@/screens/registration/RegisterTeamScreen';
export { RegistrationsScreen } from '@/screens/registration/RegistrationsScreen';
export { ScheduleScreen } from '@/screens/schedule/ScheduleScreen';
export { TieBreakSheet } from '@/screens/standings/TieBreakSheet';
export { PlayerStatsSheet } from '@/screens/stats/PlayerStatsSheet';
export { MyTeamsScreen } from '@/screens/teams/MyTeamsScreen';
export { PasteSquadScreen } from '@/screens/teams/PasteSquadScreen';
export { TeamEditorScreen } from '@/screens/teams/TeamEditorScreen';
export { TeamScreen } from '@/screens/teams/TeamScreen';
