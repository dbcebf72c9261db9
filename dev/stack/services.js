const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { PassThrough } = require('node:stream');
const { concurrently } = require('concurrently');

const { PROJECT_DIRECTORY, SERVER_DIRECTORY } = require('../settings');

const PYTHON = '.venv/bin/python';

function createEnvironment(settings) {
  return {
    WEB_CONCURRENCY: '1',
    ...process.env,
    API_PORT: settings.apiPort,
    DATABASE_URL: settings.databaseUrl,
    DEV_HOST: settings.host,
    MAIL_PORT: settings.mailPort,
    MEDIA_DIRECTORY: path.join(settings.dataDirectory, 'media'),
    PREVIEW_PORT: settings.previewPort,
    PYTHONUNBUFFERED: '1',
    REDIS_URL: settings.redisUrl,
  };
}

/** Creates, migrates and seeds the database. Ends the process on failure. */
function prepareDatabase(settings, flags) {
  fs.mkdirSync(settings.dataDirectory, { recursive: true });
  const { status } = spawnSync(PYTHON, ['-m', 'dev.prepare_database', ...flags], {
    cwd: SERVER_DIRECTORY,
    env: createEnvironment(settings),
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

function createServerService(name, moduleArguments) {
  return { name, command: `${PYTHON} -m ${moduleArguments.join(' ')}`, cwd: SERVER_DIRECTORY };
}

/** Returns the API, the worker with its scheduler, the mail server and the preview. */
function listServices({ apiPort, dataDirectory, host }) {
  return [
    createServerService('api', [
      'gunicorn --config gunicorn.conf.py --reload --graceful-timeout 1',
      '--no-control-socket --log-level warning',
      `--bind ${host}:${apiPort} dev.wsgi:app`,
    ]),
    createServerService('worker', [
      'celery --quiet --app dev.worker worker --queues default,realtime --concurrency 2',
      '--without-gossip --without-mingle --without-heartbeat',
      `--beat --schedule "${path.join(dataDirectory, 'celerybeat-schedule')}"`,
    ]),
    createServerService('mail', ['dev.mail_server']),
    { name: 'preview', command: 'node dev/preview/server.js', cwd: PROJECT_DIRECTORY },
  ];
}

/** Returns a stream to the terminal that leaves out what the services print as a signal stops them. */
function createOutputStream() {
  const stream = new PassThrough();
  stream.pipe(process.stdout);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => stream.unpipe().resume());
  }
  return stream;
}

/** Runs `services` until one of them ends or a signal arrives, then stops them all. */
function runServices(settings, services) {
  const env = createEnvironment(settings);
  const { result } = concurrently(
    // With `exec`, a service counts as ended when its program has, not when its shell has.
    services.map(service => ({ ...service, command: `exec ${service.command}`, env })),
    {
      killOthersOn: ['success', 'failure'],
      outputStream: createOutputStream(),
      padPrefix: true,
      prefix: 'name',
      prefixColors: ['auto'],
    },
  );
  result.catch(() => {
    process.exitCode = 1;
  });
}

module.exports = { listServices, prepareDatabase, runServices };
