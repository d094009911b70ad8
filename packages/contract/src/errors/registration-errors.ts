import type { RegistrationErrorCode } from '@vilacopa/engine/errors';
import type { PixKeyType } from '@vilacopa/engine/model';
import type { ErrorDefinition, Language } from './definition';

type PixKeyName = PixKeyType | 'unknown';

const PIX_KEY_NAMES: Record<Language, Record<PixKeyName, string>> = {
  en: {
    cpf: 'CPF',
    cnpj: 'CNPJ',
    phone: 'mobile number with area code',
    email: 'e-mail address',
    random: 'random key',
    unknown: 'CPF, CNPJ, mobile number, e-mail or random key',
  },
  'pt-BR': {
    cpf: 'um CPF válido',
    cnpj: 'um CNPJ válido',
    phone: 'um celular válido com DDD',
    email: 'um e-mail válido',
    random: 'uma chave aleatória válida',
    unknown: 'um CPF, CNPJ, celular, e-mail ou chave aleatória',
  },
};

export const REGISTRATION_ERRORS: Record<RegistrationErrorCode, ErrorDefinition> = {
  not_enough_teams: {
    status: 409,
    en: ({ count }) => `Need ${count} more teams`,
    'pt-BR': ({ count }) => (count === 1 ? 'Falta 1 time' : `Faltam ${count} times`),
  },
  registration_not_open: {
    status: 409,
    en: 'Registration has not opened yet',
    'pt-BR': 'As inscrições ainda não abriram',
  },
  registration_already_opened: {
    status: 409,
    en: 'Registration has already been opened',
    'pt-BR': 'As inscrições já foram abertas',
  },
  registration_closed: {
    status: 409,
    en: 'Registration is closed',
    'pt-BR': 'As inscrições estão encerradas',
  },
  deadline_passed: {
    status: 409,
    en: 'The registration deadline has passed',
    'pt-BR': 'O prazo de inscrição terminou',
  },
  championship_full: {
    status: 409,
    en: 'The championship is full',
    'pt-BR': 'Todas as vagas já foram preenchidas',
  },
  championship_not_draft: {
    status: 409,
    en: 'Only a draft can be deleted',
    'pt-BR': 'Só dá para excluir um rascunho',
  },
  settings_locked: {
    status: 409,
    en: 'Team count, format, fee and deadline cannot change after the draw',
    'pt-BR': 'Número de times, formato, taxa e prazo não mudam depois do sorteio',
  },
  team_count_below_approved: {
    status: 409,
    field: 'teamCount',
    en: ({ count }) => `${count} teams are already approved`,
    'pt-BR': ({ count }) => `Já há ${count} times aprovados`,
  },
  entry_not_found: {
    status: 404,
    en: 'Registration not found',
    'pt-BR': 'Inscrição não encontrada',
  },
  team_already_registered: {
    status: 409,
    en: 'This team is already registered in this championship',
    'pt-BR': 'Este time já está inscrito neste campeonato',
  },
  team_withdrawn: {
    status: 409,
    en: 'This team withdrew. Its manager can register it again',
    'pt-BR': 'Este time desistiu. O responsável pode inscrevê-lo de novo',
  },
  duplicate_txid: {
    status: 409,
    field: 'txid',
    en: 'Another registration uses this payment reference',
    'pt-BR': 'Outra inscrição já usa este identificador de pagamento',
  },
  payment_required: {
    status: 409,
    en: 'Confirm the payment before approving the team',
    'pt-BR': 'Confirme o pagamento antes de aprovar o time',
  },
  entry_approved: {
    status: 409,
    en: "Take back the team's approval before changing its payment",
    'pt-BR': 'Desfaça a aprovação do time antes de mudar o pagamento',
  },
  no_payment_due: {
    status: 409,
    en: 'There is nothing left to pay for this registration',
    'pt-BR': 'Não há nada a pagar nesta inscrição',
  },
  reason_required: {
    status: 422,
    field: 'reason',
    en: "Give a reason; the team's manager will see it",
    'pt-BR': 'Informe o motivo; o responsável pelo time vai vê-lo',
  },
  pix_key_required: {
    status: 422,
    field: 'pixKey',
    en: 'Enter the PIX key that receives the fee',
    'pt-BR': 'Informe a chave PIX que vai receber a taxa',
  },
  pix_key_invalid: {
    status: 422,
    field: 'pixKey',
    en: ({ type }) =>
      `This is not a valid ${PIX_KEY_NAMES.en[type as PixKeyName]}. Check what you typed`,
    'pt-BR': ({ type }) =>
      `Isto não é ${PIX_KEY_NAMES['pt-BR'][type as PixKeyName]}. Confira o que digitou`,
  },
  pix_key_ambiguous: {
    status: 422,
    field: 'pixKey',
    en: 'This number can be a CPF or a mobile number. Say which it is',
    'pt-BR': 'Este número pode ser um CPF ou um celular. Diga qual dos dois é',
  },
  amount_invalid: {
    status: 422,
    en: 'Enter an amount such as 350 or 1.350,00',
    'pt-BR': 'Digite um valor como 350 ou 1.350,00',
  },
  amount_ambiguous: {
    status: 422,
    en: ({ amount }) => `${amount} has three digits after the comma. Write it as 1.350,00 or 1,35`,
    'pt-BR': ({ amount }) =>
      `${amount} tem três casas depois da vírgula. Escreva como 1.350,00 ou 1,35`,
  },
};
