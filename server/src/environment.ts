import { z } from 'zod';

const EnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(1).max(65535).default(3000),
  UPLOAD_DIRECTORY: z.string().default('uploads'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  PUSH_RELAY_URL: z.url({ protocol: /^https?$/ }).optional(),
  OPENAI_API_KEY: z.string().optional(),
  OPENAI_MODEL: z.string().optional(),
  OPENAI_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
});

export type Environment = z.infer<typeof EnvironmentSchema>;

/** Validates `variables`. A variable that is set to the empty string counts as unset. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const setVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = EnvironmentSchema.safeParse(setVariables);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
