/** `npm run dev`. With `--reset`, it first replaces the database's content with the demo data. */
const { parseArgs } = require('node:util');

const { PROJECT_DIRECTORY, developmentSettings: settings } = require('../settings');
const { requireFreePorts, requireServerPackages } = require('./prerequisites');
const { listServices, prepareDatabase, runServices } = require('./services');

const metroService = {
  name: 'metro',
  command: `node_modules/.bin/react-native start --no-interactive --host ${settings.host} --port ${settings.metroPort}`,
  cwd: PROJECT_DIRECTORY,
};

async function startDevelopmentStack() {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  requireServerPackages();
  await requireFreePorts(settings.host, {
    API_PORT: settings.apiPort,
    MAIL_PORT: settings.mailPort,
    METRO_PORT: settings.metroPort,
    PREVIEW_PORT: settings.previewPort,
  });
  prepareDatabase(settings, values.reset ? ['--reset'] : []);
  runServices(settings, [...listServices(settings), metroService]);
  console.log(`\nOpen ${settings.previewUrl} for the preview. Ctrl-C stops everything.\n`);
}

startDevelopmentStack();
