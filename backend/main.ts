import { fileURLToPath } from 'node:url';
import { startServer } from './server';
import { parseSettings } from './settings';

/** Relative to the built file, dist/server/main.mjs. */
const WEB_DIRECTORY = fileURLToPath(new URL('../web', import.meta.url));

try {
  const server = await startServer(parseSettings(process.env), WEB_DIRECTORY);
  process.once('SIGTERM', server.close);
  process.once('SIGINT', server.close);
  console.log(`Sametick is listening on ${server.origin}`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
