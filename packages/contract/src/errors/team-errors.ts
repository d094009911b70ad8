import type { TeamErrorCode } from '@vilacopa/engine/errors';
import type { ErrorDefinition } from './definition';

export const TEAM_ERRORS: Record<TeamErrorCode, ErrorDefinition> = {
  team_not_found: { status: 404, en: 'Team not found', 'pt-BR': 'Time não encontrado' },
  not_manager: {
    status: 403,
    en: "Only the team's manager can do this",
    'pt-BR': 'Só o responsável pelo time pode fazer isso',
  },
  team_in_draw: {
    status: 409,
    en: ({ championshipName }) =>
      `This team is in the draw of ${championshipName}, whose matches need it`,
    'pt-BR': ({ championshipName }) =>
      `Este time está no sorteio de ${championshipName}, e os jogos dependem dele`,
  },
  player_not_found: { status: 404, en: 'Player not found', 'pt-BR': 'Jogador não encontrado' },
  squad_full: {
    status: 422,
    en: ({ max }) => `A squad holds at most ${max} players`,
    'pt-BR': ({ max }) => `Um elenco comporta no máximo ${max} jogadores`,
  },
  shirt_number_taken: {
    status: 409,
    field: 'number',
    en: ({ playerName, number }) => `${playerName} already wears number ${number}`,
    'pt-BR': ({ playerName, number }) => `A camisa ${number} já é de ${playerName}`,
  },
  player_already_linked: {
    status: 409,
    en: 'This player is already linked to an account',
    'pt-BR': 'Este jogador já está vinculado a uma conta',
  },
  user_already_in_team: {
    status: 409,
    en: 'Your account is already linked to another player of this team',
    'pt-BR': 'Sua conta já está vinculada a outro jogador deste time',
  },
  invite_not_found: {
    status: 404,
    en: "This invite has expired or was already used. Ask the team's manager for a new one",
    'pt-BR': 'Este convite expirou ou já foi usado. Peça outro ao responsável pelo time',
  },
  crest_not_found: { status: 404, en: 'Crest not found', 'pt-BR': 'Escudo não encontrado' },
  crest_invalid: {
    status: 422,
    field: 'file',
    en: 'Send a PNG, JPEG, WebP or GIF picture',
    'pt-BR': 'Envie uma imagem PNG, JPEG, WebP ou GIF',
  },
  crest_too_large: {
    status: 413,
    field: 'file',
    en: ({ megabytes, megapixels }) =>
      `The picture must be at most ${megabytes} MB and ${megapixels} megapixels`,
    'pt-BR': ({ megabytes, megapixels }) =>
      `A imagem deve ter no máximo ${megabytes} MB e ${megapixels} megapixels`,
  },
};
