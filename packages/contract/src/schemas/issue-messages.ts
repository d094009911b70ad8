import type { z } from 'zod';
import type { Language } from '../errors';

type Issue = z.core.$ZodRawIssue;
type Bound = number | bigint;

const ENGLISH = {
  required: 'Fill this in',
  invalid: 'This value is not valid',
  wholeNumber: 'Enter a whole number',
  unsupportedCharacters: 'This contains characters that are not allowed',
  oneOf: (values: string) => `Choose one of: ${values}`,
  minLength: (bound: Bound) => `Use at least ${bound} characters`,
  maxLength: (bound: Bound) => `Use at most ${bound} characters`,
  minValue: (bound: Bound) => `The minimum is ${bound}`,
  maxValue: (bound: Bound) => `The maximum is ${bound}`,
  formats: {
    email: 'Enter an e-mail address such as name@example.com',
    code: 'Enter the six characters of the code',
    shortName: 'Use exactly 3 letters',
    colour: 'Use the form #rrggbb',
    txid: 'Use exactly 25 letters and digits',
    timeZone: 'Use a time zone such as America/Sao_Paulo',
    guid: 'Use a UUID',
    date: 'Use a real date as YYYY-MM-DD',
    datetime: 'Use a real date and time in ISO 8601',
    year: 'Use a year from 1970 to 2099',
  } as Record<string, string>,
};

const PORTUGUESE: typeof ENGLISH = {
  required: 'Preencha este campo',
  invalid: 'Este valor não é válido',
  wholeNumber: 'Digite um número inteiro',
  unsupportedCharacters: 'Há caracteres que não são permitidos',
  oneOf: (values) => `Escolha entre: ${values}`,
  minLength: (bound) => `Use pelo menos ${bound} caracteres`,
  maxLength: (bound) => `Use no máximo ${bound} caracteres`,
  minValue: (bound) => `O mínimo é ${bound}`,
  maxValue: (bound) => `O máximo é ${bound}`,
  formats: {
    email: 'Digite um e-mail como nome@exemplo.com',
    code: 'Digite os seis caracteres do código',
    shortName: 'Use exatamente 3 letras',
    colour: 'Use o formato #rrggbb',
    txid: 'Use exatamente 25 letras e números',
    timeZone: 'Use um fuso como America/Sao_Paulo',
    guid: 'Use um UUID',
    date: 'Use uma data real no formato AAAA-MM-DD',
    datetime: 'Use data e hora reais no formato ISO 8601',
    year: 'Use um ano de 1970 a 2099',
  },
};

/** A zod error map for the server and the forms. */
export function describeIssue(issue: Issue, language: Language): string {
  const messages = language === 'pt-BR' ? PORTUGUESE : ENGLISH;
  if (issue.input === undefined || issue.input === null || issue.input === '')
    return messages.required;
  const fieldMessage = messages.formats[String(issue.path?.at(-1))];
  if (fieldMessage) return fieldMessage;

  switch (issue.code) {
    case 'too_small':
      return issue.origin === 'string'
        ? messages.minLength(issue.minimum)
        : messages.minValue(issue.minimum);
    case 'too_big':
      return issue.origin === 'string'
        ? messages.maxLength(issue.maximum)
        : messages.maxValue(issue.maximum);
    case 'invalid_value':
      return messages.oneOf(issue.values.join(', '));
    case 'invalid_format':
      return messages.formats[issue.format] ?? messages.unsupportedCharacters;
    case 'invalid_type':
      return issue.expected === 'number' || issue.expected === 'int'
        ? messages.wholeNumber
        : messages.invalid;
    default:
      return messages.invalid;
  }
}
