import * as z from 'zod';

const PORT_RULE = 'must be a whole number from 0 to 65535';

const environmentSchema = z.object({
  PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65_535, PORT_RULE).default(8080),
  HOST: z.string().trim().default('127.0.0.1'),
});

export interface Config {
  port: number;
  host: string;
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  // A blank HOST must not come to mean every interface.
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(error.issues.map(issue => `${issue.path.join('.')} ${issue.message}`).join('\n'));
  return { port: data.PORT, host: data.HOST };
}
