import fs from 'node:fs';
import path from 'node:path';

const SCREENS_PER_SHEET = 5;
const STYLE = `
  main { display: flex; align-items: flex-start; gap: 16px; width: max-content; padding: 16px; }
  body { margin: 0; background: #cbd5e1; color: #0f172a; font: bold 15px sans-serif; }
  figure { margin: 0; }
  img { display: block; margin-top: 8px; border-radius: 24px; }`;

function createFigure(imagePath, scale) {
  const source = `data:image/png;base64,${fs.readFileSync(imagePath, 'base64')}`;
  return `<figure>${path.basename(imagePath, '.png')}<img srcset="${source} ${scale}x"></figure>`;
}

/** Puts the images side by side in `<pathPrefix>-1.png`, `<pathPrefix>-2.png` and so on. */
export async function writeContactSheets(browser, imagePaths, { pathPrefix, scale }) {
  const page = await browser.newPage({ deviceScaleFactor: 1 });
  for (let start = 0; start < imagePaths.length; start += SCREENS_PER_SHEET) {
    const figures = imagePaths
      .slice(start, start + SCREENS_PER_SHEET)
      .map(imagePath => createFigure(imagePath, scale));
    const sheetPath = `${pathPrefix}-${start / SCREENS_PER_SHEET + 1}.png`;
    await page.setContent(`<style>${STYLE}</style><main>${figures.join('')}</main>`);
    await page.locator('main').screenshot({ path: sheetPath });
    console.log(`Contact sheet: ${sheetPath}`);
  }
  await page.close();
}
