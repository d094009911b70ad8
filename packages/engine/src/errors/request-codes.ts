export type RequestErrorCode =
  | 'unauthenticated'
  | 'not_owner'
  | 'championship_not_found'
  | 'sign_in_code_incorrect'
  | 'sign_in_code_expired'
  | 'too_many_sign_in_codes'
  | 'mail_unavailable'
  | 'mail_recipient_rejected'
  | 'rate_limited'
  | 'route_not_found'
  | 'malformed_request'
  | 'body_too_large'
  | 'internal_error';
