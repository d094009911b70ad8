import type { RequestErrorCode } from '@vilacopa/engine/errors';
import type { ErrorDefinition } from './definition';

export const REQUEST_ERRORS: Record<RequestErrorCode, ErrorDefinition> = {
  unauthenticated: {
    status: 401,
    en: 'Sign in to continue',
    'pt-BR': 'Entre na sua conta para continuar',
  },
  not_owner: {
    status: 403,
    en: 'Only the organiser can do this',
    'pt-BR': 'Só quem organiza o campeonato pode fazer isso',
  },
  championship_not_found: {
    status: 404,
    en: 'Championship not found',
    'pt-BR': 'Campeonato não encontrado',
  },
  sign_in_code_incorrect: {
    status: 400,
    field: 'code',
    en: 'Wrong code. Check the latest e-mail and try again',
    'pt-BR': 'Código incorreto. Confira o e-mail mais recente e tente de novo',
  },
  sign_in_code_expired: {
    status: 400,
    field: 'code',
    en: 'This code is no longer valid. Ask for a new one',
    'pt-BR': 'Este código não vale mais. Peça um novo',
  },
  too_many_sign_in_codes: {
    status: 429,
    field: 'email',
    en: ({ minutes }) => `Too many codes for this e-mail. Try again in ${minutes} min`,
    'pt-BR': ({ minutes }) =>
      `Muitos códigos pedidos para este e-mail. Tente de novo em ${minutes} min`,
  },
  mail_unavailable: {
    status: 503,
    en: 'We could not send the e-mail. Try again in a few minutes',
    'pt-BR': 'Não conseguimos enviar o e-mail. Tente de novo em alguns minutos',
  },
  mail_recipient_rejected: {
    status: 422,
    field: 'email',
    en: 'This address does not accept mail. Check the spelling',
    'pt-BR': 'Este endereço não recebe e-mails. Confira o que digitou',
  },
  concurrent_deletion: {
    status: 409,
    en: 'This was deleted a moment ago',
    'pt-BR': 'Isto acabou de ser excluído',
  },
  rate_limited: {
    status: 429,
    en: 'Too many requests. Wait a minute and try again',
    'pt-BR': 'Muitas tentativas. Espere um minuto e tente de novo',
  },
  route_not_found: {
    status: 404,
    en: 'There is nothing at this address',
    'pt-BR': 'Não há nada neste endereço',
  },
  malformed_request: {
    status: 400,
    en: 'The request could not be read. Check its address and send the body as JSON',
    'pt-BR': 'Não foi possível ler o pedido. Confira o endereço e envie o corpo em JSON',
  },
  body_too_large: {
    status: 413,
    en: 'The request is too large',
    'pt-BR': 'O pedido é grande demais',
  },
  internal_error: {
    status: 500,
    en: 'Something went wrong on our side. Try again',
    'pt-BR': 'Algo deu errado do nosso lado. Tente de novo',
  },
};
