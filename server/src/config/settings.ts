import { z } from 'zod';

const commaSeparatedSchema = z
  .string()
  .default('')
  .transform((text) =>
    text
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean),
  );

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('postgres://user@host/database'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000).describe('0 to 65535'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform((url) => new URL(url).origin)
    .describe('https://host'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).describe('smtp://host:port'),
  MAIL_FROM: z.string().includes('@').describe('an e-mail address'),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1).describe('a positive number'),
  TRUSTED_PROXIES: commaSeparatedSchema
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .describe('IP addresses or CIDR ranges'),
  CORS_ORIGINS: commaSeparatedSchema
    .pipe(z.array(z.url()))
    .describe('origins such as https://host'),
  APP_IDENTIFIER: z.string().default('br.com.vilacopa.app').describe('a bundle identifier'),
  APPLE_TEAM_ID: z.string().optional().describe('an Apple team id'),
  ANDROID_CERT_FINGERPRINTS: commaSeparatedSchema.describe('SHA-256 fingerprints'),
});

export type Settings = z.output<typeof environmentSchema>;

/** The settings that the application reads; the mailer is constructed by the entry point. */
export type ServerSettings = Omit<Settings, 'SMTP_URL' | 'MAIL_FROM' | 'PORT'>;

export const SETTINGS = Symbol('SETTINGS');

/** Throws one single-line error that names every missing or invalid variable. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const result = environmentSchema.safeParse(environment);
  if (result.success) return result.data;
  const invalidNames = new Set(result.error.issues.map(({ path }) => path[0] as keyof Settings));
  const problems = [...invalidNames].map(
    (name) =>
      `${name} is ${environment[name] ? 'invalid' : 'missing'} (expected ${environmentSchema.shape[name].description})`,
  );
  throw new Error(problems.join('; '));
}
