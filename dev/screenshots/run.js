/** `npm run screenshots`: reads the options and runs capture.js with Playwright. */
const { spawnSync } = require('node:child_process');
const path = require('node:path');
const { parseArgs } = require('node:util');

const USAGE = `npm run screenshots -- [options]
  --scene <pattern>   regular expression for <domain>/<scene>; default: all
  --language <list>   of tr, az, ru, en; default: en
  --theme <list>      of light, dark; default: light
  --width <list>      in pixels; default: 390
  --stress <list>     of large-text, long-names, unspaced-names; in the last combination
  --scale <number>    device pixels per point; default: 1
  --sheets            also puts each domain's pictures side by side, five to a sheet
Lists are comma-separated, and every combination is captured into .local/screenshots/.
Clipped or untranslated text and controls without a name are printed as "Fault in …".`;

const { values } = parseArgs({
  options: {
    scene: { type: 'string', default: '' },
    language: { type: 'string', default: 'en' },
    theme: { type: 'string', default: 'light' },
    width: { type: 'string', default: '390' },
    stress: { type: 'string', default: '' },
    scale: { type: 'string', default: '1' },
    sheets: { type: 'boolean' },
    help: { type: 'boolean' },
  },
});

const splitList = list => list.split(',').filter(Boolean);

const options = {
  scene: values.scene,
  languages: splitList(values.language),
  themes: splitList(values.theme),
  widths: splitList(values.width).map(Number),
  stressCases: splitList(values.stress),
  scale: Number(values.scale),
  hasSheets: values.sheets,
};

if (values.help) {
  console.log(USAGE);
} else {
  const configPath = path.join(__dirname, 'playwright.config.js');
  const { status } = spawnSync('npx', ['playwright', 'test', '--config', configPath], {
    env: { ...process.env, SCREENSHOT_OPTIONS: JSON.stringify(options) },
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
}
