import type { ErrorParams } from '@vilacopa/engine/errors';

export const LANGUAGES = ['pt-BR', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

type Message = string | ((params: ErrorParams) => string);

export interface ErrorDefinition extends Record<Language, Message> {
  status: number;
  /** The request field that caused the error, so that a form can show the message beside it. */
  field?: string;
}
