export type FixtureErrorCode =
  | 'already_drawn'
  | 'format_has_no_groups'
  | 'groups_not_drawn'
  | 'group_stage_unfinished'
  | 'knockout_already_generated'
  | 'groups_locked'
  | 'next_match_started'
  | 'schedule_options_required';
