const fs = require('node:fs');
const net = require('node:net');
const path = require('node:path');

const { SERVER_DIRECTORY } = require('../settings');

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

/** Ends the process with `message`: one line that says what to do. */
function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function requireServerPackages() {
  if (!fs.existsSync(path.join(SERVER_DIRECTORY, '.venv/bin/gunicorn'))) {
    exitWithMessage(`The server's packages are not installed. Run: ${INSTALL_COMMAND}`);
  }
}

function listenOnce(host, port) {
  return new Promise((resolve, reject) => {
    const server = net.createServer().once('error', reject);
    server.listen(port, host, () => server.close(resolve));
  });
}

/** @param {Record<string, number>} portsByVariable Each port, by the variable that sets it. */
async function requireFreePorts(host, portsByVariable) {
  for (const [variable, port] of Object.entries(portsByVariable)) {
    try {
      await listenOnce(host, port);
    } catch (error) {
      exitWithMessage(
        error.code === 'EADDRINUSE'
          ? `Port ${port} is in use. Stop the program that uses it, or set ${variable}.`
          : `Cannot listen on ${host}:${port} (${error.code}). Check DEV_HOST and ${variable}.`,
      );
    }
  }
}

module.exports = { requireFreePorts, requireServerPackages };
