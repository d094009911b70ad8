// Texts that both the app and the server's link previews display.
import type { ChampionshipStatus, MatchStatus } from '@vilacopa/engine/model';
import type { Language } from '../errors';

export const TAGLINE: Record<Language, string> = {
  'pt-BR': 'O campeonato da sua vila, ao vivo.',
  en: "Your neighbourhood's championship, live.",
};

export const CHAMPIONSHIP_STATUS_LABELS: Record<Language, Record<ChampionshipStatus, string>> = {
  'pt-BR': {
    draft: 'Rascunho',
    registration: 'Inscrições',
    ready: 'Aguarda sorteio',
    group_stage: 'Fase de grupos',
    knockout: 'Mata-mata',
    finished: 'Encerrado',
  },
  en: {
    draft: 'Draft',
    registration: 'Registration',
    ready: 'Ready',
    group_stage: 'Group stage',
    knockout: 'Knockout',
    finished: 'Finished',
  },
};

export const MATCH_STATUS_LABELS: Record<Language, Record<MatchStatus, string>> = {
  'pt-BR': { scheduled: 'A jogar', in_progress: 'Ao vivo', finished: 'Encerrado' },
  en: { scheduled: 'Scheduled', in_progress: 'Live', finished: 'Finished' },
};
