import fs from 'node:fs';
import path from 'node:path';

import { getTranslator, signInDemoMember, test } from '../../e2e/support';
import { OUTPUT_DIRECTORY } from '../settings';
import { writeContactSheets } from './contactSheets';
import { takeStableScreenshot, trackRequests } from './stability';

/**
 * A file in scenes/ exports an array of these by default.
 * @typedef {object} Scene
 * @property {string} name
 * @property {string | (() => Promise<object>)} [member] A demo login's name, phone or e-mail
 *   address, or a function that creates a member. Without it the app is signed out.
 * @property {string | ((context: {member, api}) => Promise<string>)} [link] Launches the app.
 * @property {(page) => Promise<void>} [beforeLoad] For example, to intercept a request.
 * @property {(context: {page, t, member, api, openApp}) => Promise<void>} [prepare] Brings the
 *   loaded app to the state to capture. `t` translates a key into the captured language.
 * @property {number} [height] A taller viewport, to show the whole of a long screen.
 * @property {string[]} [permissions] Browser permissions to grant.
 * @property {boolean} [isLoading] Captures without waiting for requests to end.
 */

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');
const scenePattern = new RegExp(JSON.parse(process.env.SCREENSHOT_OPTIONS).scene);

function getScreenshotPath(domain, scene) {
  return path.join(SCREENSHOT_DIRECTORY, test.info().project.name, domain, `${scene.name}.png`);
}

async function signInSceneMember(scene, language) {
  if (!scene.member) {
    return null;
  }
  const member =
    typeof scene.member === 'string' ? await signInDemoMember(scene.member) : await scene.member();
  await member.api.patch('/users/me', { language });
  return { ...member, language };
}

async function captureScene(scene, { openApp, locale, viewport }) {
  const member = await signInSceneMember(scene, locale);
  const context = { member, api: member?.api, openApp, t: getTranslator(locale) };
  let waitForRequests;
  const page = await openApp(member, {
    link: typeof scene.link === 'function' ? await scene.link(context) : scene.link,
    locale,
    permissions: scene.permissions,
    viewport: { ...viewport, height: scene.height ?? viewport.height },
    async beforeLoad(blankPage) {
      waitForRequests = trackRequests(blankPage);
      await scene.beforeLoad?.(blankPage);
    },
  });
  await scene.prepare?.({ ...context, page });
  if (!scene.isLoading) {
    await waitForRequests();
  }
  return takeStableScreenshot(page);
}

function declareScenes(domain, scenes) {
  for (const scene of scenes) {
    test(scene.name, async ({ openApp, locale, viewport }) => {
      const screenshotPath = getScreenshotPath(domain, scene);
      fs.rmSync(screenshotPath, { force: true });
      const image = await captureScene(scene, { openApp, locale, viewport });
      fs.mkdirSync(path.dirname(screenshotPath), { recursive: true });
      fs.writeFileSync(screenshotPath, image);
    });
  }

  test.afterAll(async ({ browser }) => {
    const imagePaths = scenes.map(scene => getScreenshotPath(domain, scene)).filter(fs.existsSync);
    const sheetName = `${domain}-${test.info().project.name}`;
    const pathPrefix = path.join(SCREENSHOT_DIRECTORY, 'sheets', sheetName);
    await writeContactSheets(browser, imagePaths, pathPrefix);
  });
}

for (const fileName of fs.readdirSync(SCENE_DIRECTORY)) {
  const domain = path.basename(fileName, '.js');
  const scenes = require(path.join(SCENE_DIRECTORY, fileName)).default.filter(scene =>
    scenePattern.test(`${domain}/${scene.name}`),
  );
  test.describe(domain, () => declareScenes(domain, scenes));
}
