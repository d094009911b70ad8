import type { FixtureErrorCode } from '@vilacopa/engine/errors';
import type { ErrorDefinition } from './definition';

export const FIXTURE_ERRORS: Record<FixtureErrorCode, ErrorDefinition> = {
  already_drawn: {
    status: 409,
    en: 'The draw has already been made',
    'pt-BR': 'O sorteio já foi feito',
  },
  format_has_no_groups: {
    status: 409,
    en: 'A knockout-only championship has no groups',
    'pt-BR': 'Campeonato só de mata-mata não tem grupos',
  },
  groups_not_drawn: {
    status: 409,
    en: 'Draw and play the groups first',
    'pt-BR': 'Sorteie e dispute a fase de grupos primeiro',
  },
  group_stage_unfinished: {
    status: 409,
    en: ({ count }) => `Finish every group match first (${count} left)`,
    'pt-BR': ({ count }) =>
      `Encerre todos os jogos da fase de grupos primeiro (${count} em aberto)`,
  },
  knockout_already_generated: {
    status: 409,
    en: 'The knockout has already been generated',
    'pt-BR': 'O mata-mata já foi gerado',
  },
  groups_locked: {
    status: 409,
    en: 'Group results are locked because the knockout has been generated',
    'pt-BR': 'Os resultados dos grupos estão travados porque o mata-mata já foi gerado',
  },
  next_match_started: {
    status: 409,
    en: 'This result is locked because the next match has started',
    'pt-BR': 'Este resultado está travado porque o jogo seguinte já começou',
  },
  schedule_options_required: {
    status: 422,
    en: 'Choose at least one day, one time and one pitch',
    'pt-BR': 'Escolha pelo menos um dia, um horário e um campo',
  },
};
