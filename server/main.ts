#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { buildApp } from './app';
import { readConfig } from './config';

try {
  const config = readConfig(process.env);
  const app = await buildApp(fileURLToPath(new URL('../web', import.meta.url)));
  await app.listen({
    ...config,
    // fastify names each interface here, so HOST=0.0.0.0 prints the address that a phone needs.
    listenTextResolver(address) {
      console.log(`Rhythm Trainer is at ${address}`);
      return address;
    },
  });
} catch (error) {
  console.error(`Rhythm Trainer cannot start: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
