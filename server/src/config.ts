import { join, resolve } from 'node:path';

import { z } from 'zod';

import { DEFAULT_SERVER_PORT } from '@/core/wire/account';

/** This file and the bundle both lie one folder below the package. */
export const PACKAGE_ROOT = join(__dirname, '..');

/** It refuses to give an email address by any response mode but `form_post`. */
const APPLE = 'appleid.apple.com';

const webAddress = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const environmentSchema = z
  .object({
    SANDBOX: z.stringbool().default(false),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(DEFAULT_SERVER_PORT),
    PUBLIC_URL: webAddress.optional(),
    DATA_DIR: z.string().optional(),
    DATABASE_URL: z.url().optional(),
    APP_URLS: list.pipe(z.array(webAddress)).default([]),
    TRUSTED_PROXIES: list.default([]),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().optional(),
    OIDC_ISSUER: z.url().optional(),
    OIDC_CLIENT_ID: z.string().optional(),
    OIDC_CLIENT_SECRET: z.string().optional(),
    OIDC_NAME: z.string().optional(),
    OIDC_RESPONSE_MODE: z.enum(['query', 'form_post']).optional(),
    OPERATOR: z.string().optional(),
    STORAGE_GB: z.coerce.number().positive().default(20),
    REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(6000),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine((env) => !env.SMTP_URL || env.MAIL_FROM, 'SMTP_URL needs MAIL_FROM')
  .refine(
    (env) => !env.OIDC_ISSUER || (env.OIDC_CLIENT_ID && env.OIDC_CLIENT_SECRET),
    'OIDC_ISSUER needs OIDC_CLIENT_ID and OIDC_CLIENT_SECRET',
  );

export type Config = ReturnType<typeof readConfig>;

export function readConfig(environment: Record<string, string | undefined>) {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) throw new Error(`The settings are not valid.\n${z.prettifyError(parsed.error)}`);

  const env = parsed.data;
  const { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: clientId = '', OIDC_CLIENT_SECRET: clientSecret = '' } = env;
  return {
    sandbox: env.SANDBOX,
    host: env.HOST,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL ?? null,
    dataDir: resolve(env.DATA_DIR ?? (env.SANDBOX ? 'sandbox-data' : 'data')),
    databaseUrl: env.DATABASE_URL ?? null,
    appUrls: env.APP_URLS,
    trustedProxies: env.TRUSTED_PROXIES,
    smtp: env.SMTP_URL ? { url: env.SMTP_URL, from: env.MAIL_FROM ?? '' } : null,
    oidc: issuer
      ? {
          issuer,
          clientId,
          clientSecret,
          name: env.OIDC_NAME ?? new URL(issuer).hostname,
          responseMode:
            env.OIDC_RESPONSE_MODE ?? (new URL(issuer).hostname === APPLE ? 'form_post' : 'query'),
        }
      : null,
    operator: env.OPERATOR ?? env.MAIL_FROM ?? null,
    storageBytes: Math.round(env.STORAGE_GB * 1e9),
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    logLevel: env.LOG_LEVEL,
  };
}
