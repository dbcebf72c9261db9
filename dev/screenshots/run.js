/** `npm run screenshots`: reads the options and runs capture.js with Playwright. */
const { spawnSync } = require('node:child_process');
const path = require('node:path');
const { parseArgs } = require('node:util');

const USAGE = `npm run screenshots -- [options]
  --scene <pattern>   regular expression for <domain>/<scene>; default: all
  --language <list>   of tr, az, ru, en; default: en
  --theme <list>      of light, dark; default: light
  --width <list>      in pixels; default: 390
Lists are comma-separated, and every combination is captured into .local/screenshots/.`;

const { values } = parseArgs({
  options: {
    scene: { type: 'string', default: '' },
    language: { type: 'string', default: 'en' },
    theme: { type: 'string', default: 'light' },
    width: { type: 'string', default: '390' },
    help: { type: 'boolean' },
  },
});

if (values.help) {
  console.log(USAGE);
} else {
  const configPath = path.join(__dirname, 'playwright.config.js');
  const { status } = spawnSync('npx', ['playwright', 'test', '--config', configPath], {
    env: { ...process.env, SCREENSHOT_OPTIONS: JSON.stringify(values) },
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
}
