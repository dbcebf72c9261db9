import fs from 'node:fs';
import path from 'node:path';

import { expect, getTranslator, signInDemoMember, test } from '../../e2e/support';
import { OUTPUT_DIRECTORY } from '../settings';
import { writeContactSheets } from './contactSheets';
import { trackRecordTexts } from './recordTexts';
import { trackRequests } from './stability';
import { capturePage, hasFixedText, listVariants, switchVariant } from './variants';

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
 * @property {boolean} [loadsPerLanguage] Default: whether a sheet or an error is shown.
 * @property {boolean} [isOffline] Disconnects the device once the screen has loaded.
 * @property {boolean} [isLoading] Captures without waiting for requests to end.
 */

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');
const options = JSON.parse(process.env.SCREENSHOT_OPTIONS);
const scenePattern = new RegExp(options.scene);
const variants = listVariants(options);

function getScreenshotPath(domain, scene, variant) {
  return path.join(SCREENSHOT_DIRECTORY, variant.name, domain, `${scene.name}.png`);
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

async function openScene(scene, { language, theme, width }, { openApp, viewport }) {
  const member = await signInSceneMember(scene, language);
  const context = { member, api: member?.api, openApp, t: getTranslator(language) };
  let waitForRequests;
  let recordTexts;
  const page = await openApp(member, {
    link: typeof scene.link === 'function' ? await scene.link(context) : scene.link,
    locale: language,
    permissions: scene.permissions,
    colorScheme: theme,
    viewport: { width, height: scene.height ?? viewport.height },
    async beforeLoad(blankPage) {
      waitForRequests = trackRequests(blankPage);
      recordTexts = trackRecordTexts(blankPage);
      await scene.beforeLoad?.(blankPage);
    },
  });
  await scene.prepare?.({ ...context, page });
  if (!scene.isLoading) {
    const skeletons = page.getByRole('progressbar', { name: context.t('common.loading') });
    await waitForRequests();
    await expect(skeletons.filter({ visible: true })).toHaveCount(0);
    await waitForRequests();
  }
  if (scene.isOffline) {
    await page.context().setOffline(true);
  }
  await page.mouse.move(0, 0);
  return { page, recordTexts };
}

function saveCapture(domain, scene, variant, { image, faults }) {
  const imagePath = getScreenshotPath(domain, scene, variant);
  fs.mkdirSync(path.dirname(imagePath), { recursive: true });
  fs.writeFileSync(imagePath, image);
  for (const fault of new Set(faults.map(({ kind, text }) => `${kind}: ${text}`))) {
    console.log(`Fault in ${variant.name}/${domain}/${scene.name}: ${fault}`);
  }
}

/** Loads the app once for all variants, or once per language if its texts cannot be switched. */
async function captureScene(domain, scene, fixtures) {
  variants.forEach(variant =>
    fs.rmSync(getScreenshotPath(domain, scene, variant), { force: true }),
  );
  let [currentVariant] = variants;
  let { page, recordTexts } = await openScene(scene, currentVariant, fixtures);
  const loadsPerLanguage = scene.loadsPerLanguage ?? (await hasFixedText(page));
  for (const variant of variants) {
    if (loadsPerLanguage && variant.language !== currentVariant.language) {
      await page.close();
      ({ page, recordTexts } = await openScene(scene, variant, fixtures));
    } else {
      await switchVariant(page, currentVariant, variant);
    }
    currentVariant = variant;
    saveCapture(domain, scene, variant, await capturePage(page, variant.stressCase, recordTexts));
  }
}

function declareScenes(domain, scenes) {
  for (const scene of scenes) {
    test(scene.name, ({ openApp, viewport }) => captureScene(domain, scene, { openApp, viewport }));
  }

  test.afterAll(async ({ browser }) => {
    for (const variant of options.hasSheets ? variants : []) {
      const imagePaths = scenes.map(scene => getScreenshotPath(domain, scene, variant));
      const sheetName = `${domain}-${variant.name}`;
      const pathPrefix = path.join(SCREENSHOT_DIRECTORY, 'sheets', sheetName);
      await writeContactSheets(browser, imagePaths.filter(fs.existsSync), {
        pathPrefix,
        scale: options.scale,
      });
    }
  });
}

for (const fileName of fs.readdirSync(SCENE_DIRECTORY)) {
  const domain = path.basename(fileName, '.js');
  const scenes = require(path.join(SCENE_DIRECTORY, fileName)).default.filter(scene =>
    scenePattern.test(`${domain}/${scene.name}`),
  );
  test.describe(domain, () => declareScenes(domain, scenes));
}
