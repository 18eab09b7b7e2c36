import path from 'node:path';
import envPaths from 'env-paths';
import express from 'express';
import * as z from 'zod';
import type { AnalyzerSettings } from '../analysis/types.ts';
import { SetupError } from './setup-error.ts';

export type TrustProxy = boolean | number | string;

export interface RegionSettings {
  header: string;
  blockedCountries: string[];
}

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  mongodbUri: string | null;
  trustProxy: TrustProxy;
  accountsPerHour: number;
  region: RegionSettings | null;
  /** Where the web build sends its calls, if not to the server that it came from. */
  webApiUrl: string | null;
  analyzer: AnalyzerSettings;
}

const USER_DIRS = envPaths('thrift-scanner', { suffix: '' });

function wholeNumber(min: number, max: number): z.ZodType<number, string> {
  const rule = `must be a whole number from ${min} to ${max}`;
  return z.string().regex(/^\d+$/, rule).transform(Number).pipe(z.number(rule).min(min, rule).max(max, rule));
}

const folder = z.string().transform((name) => path.resolve(name));

const baseUrl = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
  .transform((url) => url.replace(/\/+$/, ''));

const countries = z
  .string()
  .toUpperCase()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(z.string().regex(/^[A-Z]{2}$/, 'must be two-letter ISO country codes, such as CN,RU')));

function expressAccepts(trustProxy: TrustProxy): boolean {
  try {
    express().set('trust proxy', trustProxy);
    return true;
  } catch {
    return false;
  }
}

const trustProxy = z
  .union([wholeNumber(0, 100), z.stringbool({ truthy: ['true'], falsy: ['false'] }), z.string()])
  .refine(expressAccepts, 'must be a number of proxies, true, false, or a list of addresses and subnets');

const variablesSchema = z.object({
  PORT: wholeNumber(0, 65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: folder.default(USER_DIRS.data),
  MODEL_DIR: folder.default(USER_DIRS.cache),
  HF_ENDPOINT: baseUrl.default('https://huggingface.co'),
  MONGODB_URI: z
    .string()
    .regex(/^mongodb(\+srv)?:\/\/./, 'must start with mongodb:// or mongodb+srv://')
    .optional(),
  VISION_MODEL_URL: baseUrl.optional(),
  VISION_MODEL: z.string().optional(),
  SEARCH_URL: baseUrl.optional(),
  LISTING_PAGES: z.stringbool({ truthy: ['on'], falsy: ['off'], error: 'must be on or off' }).default(true),
  BLOCKED_COUNTRIES: countries.optional(),
  COUNTRY_HEADER: z
    .string()
    .regex(/^[\w-]+$/, 'must be the name of a header')
    .optional(),
  TRUST_PROXY: trustProxy.default(false),
  ACCOUNTS_PER_HOUR: wholeNumber(1, 1_000_000_000).default(30),
  EXPO_PUBLIC_API_URL: baseUrl.optional(),
});

type Variables = z.infer<typeof variablesSchema>;

export const SETTING_NAMES = variablesSchema.keyof().options;

/** The first of each pair would silently do nothing without the second. */
const NEEDS: [keyof Variables, keyof Variables][] = [
  ['VISION_MODEL_URL', 'VISION_MODEL'],
  ['VISION_MODEL', 'VISION_MODEL_URL'],
  ['BLOCKED_COUNTRIES', 'COUNTRY_HEADER'],
];

/** Messages never quote a value, since an address may hold a password. */
function readVariables(env: NodeJS.ProcessEnv): Variables {
  const given = Object.fromEntries(SETTING_NAMES.map((name) => [name, env[name]?.trim() || undefined]));
  const { data, error } = variablesSchema.safeParse(given);
  if (error) {
    const problems = new Set(error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`));
    throw new SetupError([...problems].join('; '));
  }
  for (const [name, needed] of NEEDS) {
    if (data[name] && !data[needed]) throw new SetupError(`${name} is set, so ${needed} must be set too`);
  }
  return data;
}

/** An empty variable counts as unset. */
export function loadSettings(env: NodeJS.ProcessEnv): Settings {
  const variables = readVariables(env);
  const { BLOCKED_COUNTRIES, COUNTRY_HEADER, VISION_MODEL_URL, VISION_MODEL, SEARCH_URL } = variables;
  return {
    port: variables.PORT,
    host: variables.HOST,
    dataDir: variables.DATA_DIR,
    mongodbUri: variables.MONGODB_URI ?? null,
    trustProxy: variables.TRUST_PROXY,
    accountsPerHour: variables.ACCOUNTS_PER_HOUR,
    region:
      BLOCKED_COUNTRIES && COUNTRY_HEADER
        ? { header: COUNTRY_HEADER, blockedCountries: BLOCKED_COUNTRIES }
        : null,
    webApiUrl: variables.EXPO_PUBLIC_API_URL ?? null,
    analyzer: {
      modelDir: variables.MODEL_DIR,
      hubUrl: variables.HF_ENDPOINT,
      visionModel: VISION_MODEL_URL && VISION_MODEL ? { url: VISION_MODEL_URL, name: VISION_MODEL } : null,
      search: SEARCH_URL ? { url: SEARCH_URL, readListingPages: variables.LISTING_PAGES } : null,
    },
  };
}
