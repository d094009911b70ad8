export type TeamErrorCode =
  | 'team_not_found'
  | 'not_manager'
  | 'team_in_draw'
  | 'player_not_found'
  | 'squad_full'
  | 'shirt_number_taken'
  | 'player_already_linked'
  | 'user_already_in_team'
  | 'invite_not_found'
  | 'crest_not_found'
  | 'crest_invalid'
  | 'crest_too_large';
