import type { ChampionshipView, Match } from '@vilacopa/engine/model';

export interface MatchProps {
  view: ChampionshipView;
  match: Match;
}

export interface MatchSheetProps extends MatchProps {
  onClose: () => void;
}
