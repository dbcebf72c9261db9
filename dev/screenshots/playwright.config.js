import path from 'node:path';

import e2eConfig from '../../playwright.config';
import { OUTPUT_DIRECTORY } from '../settings';

const options = JSON.parse(process.env.SCREENSHOT_OPTIONS);

export default {
  ...e2eConfig,
  testDir: __dirname,
  testMatch: 'capture.js',
  outputDir: path.join(OUTPUT_DIRECTORY, 'screenshot-failures'),
  use: { ...e2eConfig.use, deviceScaleFactor: options.scale },
  webServer: { ...e2eConfig.webServer, command: `${e2eConfig.webServer.command} --seed` },
};
