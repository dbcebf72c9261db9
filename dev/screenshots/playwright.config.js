import path from 'node:path';

import e2eConfig from '../../playwright.config';
import { OUTPUT_DIRECTORY } from '../settings';

const options = JSON.parse(process.env.SCREENSHOT_OPTIONS);

function createProject(language, theme, width) {
  return {
    name: `${language}-${theme}-${width}`,
    use: {
      locale: language,
      colorScheme: theme,
      deviceScaleFactor: 2,
      viewport: { ...e2eConfig.use.viewport, width: Number(width) },
    },
  };
}

export default {
  ...e2eConfig,
  testDir: __dirname,
  testMatch: 'capture.js',
  outputDir: path.join(OUTPUT_DIRECTORY, 'screenshot-failures'),
  projects: options.language
    .split(',')
    .flatMap(language =>
      options.theme
        .split(',')
        .flatMap(theme =>
          options.width.split(',').map(width => createProject(language, theme, width)),
        ),
    ),
  webServer: { ...e2eConfig.webServer, command: `${e2eConfig.webServer.command} --seed` },
};
