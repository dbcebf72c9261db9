/** The stack of the browser tests, on an emptied database. `--seed` adds the demo data. */
const fs = require('node:fs');
const { parseArgs } = require('node:util');

const { e2eSettings: settings } = require('../settings');
const { requireFreePorts, requireServerPackages } = require('./prerequisites');
const { listServices, prepareDatabase, runServices } = require('./services');

async function startE2eStack() {
  const { values } = parseArgs({ options: { seed: { type: 'boolean' } } });
  requireServerPackages();
  await requireFreePorts(settings.host, {
    E2E_API_PORT: settings.apiPort,
    'E2E_API_PORT (the mail server takes that port + 3)': settings.mailPort,
    E2E_PREVIEW_PORT: settings.previewPort,
  });
  fs.rmSync(settings.dataDirectory, { recursive: true, force: true });
  prepareDatabase(settings, values.seed ? ['--reset'] : ['--reset', '--no-seed']);
  runServices(settings, listServices(settings));
}

startE2eStack();
