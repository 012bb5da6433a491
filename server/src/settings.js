import { fileURLToPath } from 'node:url';
import { config as loadDotenv } from 'dotenv';
import { z } from 'zod';
import { StartupError } from './startupError.js';

const ENV_FILE_PATH = fileURLToPath(new URL('../../.env', import.meta.url));

const EXPECTED_VALUES = {
  DATABASE_URL: 'a PostgreSQL address, such as postgres://user:password@host:5432/midrail',
  PORT: 'a port number from 0 to 65535',
  BIND_ADDRESS: 'an IP address of this machine, such as 127.0.0.1',
  TRUSTED_PROXIES: 'IP addresses or subnets separated by commas, such as 127.0.0.1,10.0.0.0/24',
  PUBLIC_URL: 'the address that people open, such as https://midrail.example.com',
  SMTP_URL: 'a mail server address, such as smtps://user:password@mail.example.com',
  MAIL_FROM: 'the sender of alert e-mails, such as midrail@example.com',
};

const ipAddressSchema = z.union([z.ipv4(), z.ipv6()]);
// A /0 subnet would let every client choose its own address.
const subnetSchema = z.union([z.cidrv4(), z.cidrv6()]).refine((subnet) => !subnet.endsWith('/0'));

const proxyListSchema = z
  .string()
  .transform((list) => list.split(',').map((entry) => entry.trim()))
  .pipe(z.array(ipAddressSchema.or(subnetSchema)));

const environmentSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    BIND_ADDRESS: ipAddressSchema.optional(),
    TRUSTED_PROXIES: proxyListSchema.default([]),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().includes('@').optional(),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, { path: ['MAIL_FROM'] });

/** Returns the process environment over the values in .env. Empty values count as unset. */
export function readEnvironment() {
  const fileValues = {};
  loadDotenv({ path: ENV_FILE_PATH, processEnv: fileValues, quiet: true });
  return Object.fromEntries(Object.entries({ ...fileValues, ...process.env }).filter(([, value]) => value));
}

export function parseSettings(environment) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const [name] = error.issues[0].path;
    const problem = name in environment ? 'is invalid' : 'is not set';
    throw new StartupError(`${name} ${problem}. Set it to ${EXPECTED_VALUES[name]}.`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    port: data.PORT,
    bindAddress: data.BIND_ADDRESS,
    trustedProxies: data.TRUSTED_PROXIES,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    publicUrl: (data.PUBLIC_URL ?? `http://localhost:${data.PORT}`).replace(/\/+$/, ''),
  };
}
