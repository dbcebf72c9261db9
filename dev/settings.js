const path = require('node:path');

const { env } = process;

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.local');

// pytest's workers take the low Redis database numbers.
const E2E_REDIS_DATABASE = 15;

const testDatabaseUrl = env.TEST_DATABASE_URL ?? 'mysql+pymysql://root@127.0.0.1:3306/ortak_test';
const testRedisUrl = env.TEST_REDIS_URL ?? 'redis://127.0.0.1:6379/1';

function replacePath(url, getPath) {
  const parsedUrl = new URL(url);
  parsedUrl.pathname = getPath(parsedUrl.pathname);
  return parsedUrl.href;
}

function addUrls(settings) {
  return {
    ...settings,
    apiUrl: `http://${settings.host}:${settings.apiPort}`,
    previewUrl: `http://${settings.host}:${settings.previewPort}`,
  };
}

const apiPort = Number(env.API_PORT ?? 8000);
const e2eApiPort = Number(env.E2E_API_PORT ?? 8100);

/** The settings of `npm run dev`. */
const developmentSettings = addUrls({
  host: env.DEV_HOST ?? '127.0.0.1',
  apiPort,
  mailPort: Number(env.MAIL_PORT ?? apiPort + 3),
  metroPort: Number(env.METRO_PORT ?? 8081),
  previewPort: Number(env.PREVIEW_PORT ?? 8082),
  databaseUrl: env.DATABASE_URL ?? 'mysql+pymysql://root@127.0.0.1:3306/ortak_dev',
  redisUrl: env.REDIS_URL ?? 'redis://127.0.0.1:6379/0',
  dataDirectory: OUTPUT_DIRECTORY,
});

/** The settings of the browser tests and the screenshots. */
const e2eSettings = addUrls({
  host: '127.0.0.1',
  apiPort: e2eApiPort,
  mailPort: e2eApiPort + 3,
  previewPort: Number(env.E2E_PREVIEW_PORT ?? 8102),
  databaseUrl: replacePath(testDatabaseUrl, databasePath => `${databasePath}_e2e`),
  redisUrl: replacePath(testRedisUrl, () => `/${E2E_REDIS_DATABASE}`),
  dataDirectory: path.join(OUTPUT_DIRECTORY, 'e2e'),
});

module.exports = {
  OUTPUT_DIRECTORY,
  PROJECT_DIRECTORY,
  SERVER_DIRECTORY,
  developmentSettings,
  e2eSettings,
};
