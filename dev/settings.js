const path = require('node:path');

const { env } = process;

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.local');

/** The addresses of `npm run dev`. */
const developmentSettings = {
  host: env.DEV_HOST ?? '127.0.0.1',
  apiPort: Number(env.API_PORT ?? 8000),
  metroPort: Number(env.METRO_PORT ?? 8081),
  previewPort: Number(env.PREVIEW_PORT ?? 8082),
  databaseUrl: env.DATABASE_URL ?? 'mysql+pymysql://root@127.0.0.1:3306/ortak_dev',
  redisUrl: env.REDIS_URL ?? 'redis://127.0.0.1:6379/0',
};

module.exports = { OUTPUT_DIRECTORY, PROJECT_DIRECTORY, SERVER_DIRECTORY, developmentSettings };
