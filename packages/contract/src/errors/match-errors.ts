import type { MatchErrorCode } from '@vilacopa/engine/errors';
import type { EventType } from '@vilacopa/engine/model';
import type { ErrorDefinition, Language } from './definition';

const EVENT_NAMES: Record<Language, Record<EventType, string>> = {
  en: {
    goal: 'a goal',
    own_goal: 'an own goal',
    yellow: 'a yellow card',
    red: 'a red card',
    sub: 'a substitution',
    note: 'a note',
  },
  'pt-BR': {
    goal: 'um gol',
    own_goal: 'um gol contra',
    yellow: 'um cartão amarelo',
    red: 'um cartão vermelho',
    sub: 'uma substituição',
    note: 'uma observação',
  },
};

export const MATCH_ERRORS: Record<MatchErrorCode, ErrorDefinition> = {
  match_not_found: { status: 404, en: 'Match not found', 'pt-BR': 'Jogo não encontrado' },
  match_not_started: {
    status: 409,
    en: 'Start the match first',
    'pt-BR': 'Inicie o jogo primeiro',
  },
  match_already_started: {
    status: 409,
    en: 'This match has already started',
    'pt-BR': 'Este jogo já começou',
  },
  match_finished: {
    status: 409,
    en: 'This match is finished. Reopen it to make changes',
    'pt-BR': 'Este jogo está encerrado. Reabra para fazer mudanças',
  },
  match_not_finished: {
    status: 409,
    en: 'Only a finished match can be reopened',
    'pt-BR': 'Só dá para reabrir um jogo encerrado',
  },
  match_teams_unknown: {
    status: 409,
    en: 'The teams of this match are not decided yet',
    'pt-BR': 'Os times deste jogo ainda não estão definidos',
  },
  match_has_events: {
    status: 409,
    en: 'Remove the recorded events first',
    'pt-BR': 'Remova primeiro os lances registrados',
  },
  first_half_ended: {
    status: 409,
    en: 'The first half has already ended',
    'pt-BR': 'O primeiro tempo já terminou',
  },
  not_half_time: {
    status: 409,
    en: 'The match is not at half-time',
    'pt-BR': 'O jogo não está no intervalo',
  },
  penalties_required: {
    status: 409,
    field: 'awayPens',
    en: 'A drawn knockout match needs the penalty scores',
    'pt-BR': 'Empate no mata-mata precisa do placar dos pênaltis',
  },
  penalties_equal: {
    status: 422,
    field: 'awayPens',
    en: 'The penalty scores must differ',
    'pt-BR': 'Os pênaltis não podem terminar empatados',
  },
  unexpected_penalties: {
    status: 422,
    en: 'Only a drawn knockout match has penalties',
    'pt-BR': 'Só há pênaltis em empate no mata-mata',
  },
  knockout_winner_required: {
    status: 422,
    en: 'In a knockout match one team must advance',
    'pt-BR': 'No mata-mata, um dos times precisa avançar',
  },
  team_not_in_match: {
    status: 422,
    field: 'teamId',
    en: 'This team does not play in this match',
    'pt-BR': 'Este time não está neste jogo',
  },
  player_not_in_team: {
    status: 422,
    field: 'playerId',
    en: "This player is not in the team's squad",
    'pt-BR': 'Este jogador não está no elenco do time',
  },
  card_player_required: {
    status: 422,
    field: 'playerId',
    en: 'Choose the player who got the card',
    'pt-BR': 'Escolha quem levou o cartão',
  },
  substitution_players_required: {
    status: 422,
    field: 'playerInId',
    en: 'Choose two different players: one off and one on',
    'pt-BR': 'Escolha dois jogadores diferentes: quem sai e quem entra',
  },
  unexpected_player_in: {
    status: 422,
    field: 'playerInId',
    en: 'Only a substitution has a player coming on',
    'pt-BR': 'Só a substituição tem jogador entrando',
  },
  note_text_required: {
    status: 422,
    field: 'text',
    en: 'Write the text of the note',
    'pt-BR': 'Escreva o texto da observação',
  },
  unexpected_text: {
    status: 422,
    field: 'text',
    en: 'Only a note has text',
    'pt-BR': 'Só a observação tem texto',
  },
  player_sent_off: {
    status: 409,
    en: ({ playerName, redCardTime }) => `${playerName} was sent off at ${redCardTime}`,
    'pt-BR': ({ playerName, redCardTime }) =>
      `${playerName} levou cartão vermelho aos ${redCardTime}`,
  },
  event_after_red_card: {
    status: 409,
    en: ({ playerName, redCardTime, eventType, eventTime }) =>
      `${playerName} would be sent off at ${redCardTime} but has ${EVENT_NAMES.en[eventType as EventType]} at ${eventTime}. Correct that event first`,
    'pt-BR': ({ playerName, redCardTime, eventType, eventTime }) =>
      `${playerName} levaria o vermelho aos ${redCardTime}, mas tem ${EVENT_NAMES['pt-BR'][eventType as EventType]} aos ${eventTime}. Corrija esse lance primeiro`,
  },
  event_not_found: {
    status: 404,
    en: 'This event is no longer in the match',
    'pt-BR': 'Este lance não está mais no jogo',
  },
  event_not_latest: {
    status: 409,
    en: 'Another event was recorded after this one',
    'pt-BR': 'Outro lance foi registrado depois deste',
  },
  duplicate_event: {
    status: 409,
    en: 'This event is already recorded',
    'pt-BR': 'Este lance já foi registrado',
  },
  too_many_events: {
    status: 422,
    en: ({ max }) => `A match holds at most ${max} events`,
    'pt-BR': ({ max }) => `Um jogo comporta no máximo ${max} lances`,
  },
};
