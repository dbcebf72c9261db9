import { findFaults } from './findFaults';
import { waitForLayout } from './stability';
import { LONG_NAMES, STRESS_CASES } from './stressCases';

/**
 * Returns every combination of language, theme and width. The stress cases follow the last,
 * because a layout can keep the size that one gave it.
 *
 * @returns {{name: string, language: string, theme: string, width: number, stressCase?: string}[]}
 */
export function listVariants({ languages, themes, widths, stressCases }) {
  const variants = languages.flatMap(language =>
    themes.flatMap(theme =>
      widths.map(width => ({ name: `${language}-${theme}-${width}`, language, theme, width })),
    ),
  );
  const lastVariant = variants.at(-1);
  const stressVariants = stressCases.map(stressCase => ({
    ...lastVariant,
    name: `${lastVariant.language}-${stressCase}`,
    stressCase,
  }));
  return [...variants, ...stressVariants];
}

/** Whether `page` shows a sheet or an error, whose text stays in the language it was opened in. */
export async function hasFixedText(page) {
  return (await page.locator('[aria-modal=true], [role=alert]').count()) > 0;
}

/** Switches the loaded `page` from `currentVariant` to `variant`. */
export async function switchVariant(page, currentVariant, { language, theme, width }) {
  await Promise.all([
    language !== currentVariant.language &&
      page.evaluate(code => window.ortakPreview.changeLanguage(code), language),
    theme !== currentVariant.theme && page.emulateMedia({ colorScheme: theme }),
    width !== currentVariant.width && page.setViewportSize({ ...page.viewportSize(), width }),
  ]);
}

/** Returns the picture and the faults of `page`, under `stressCase` if there is one. */
export async function capturePage(page, stressCase, { names, prose }) {
  const restoreHandle = await STRESS_CASES[stressCase]?.(page, [...names]);
  await waitForLayout(page);
  const [image, faults] = await Promise.all([
    page.screenshot({ caret: 'initial' }),
    page.evaluate(findFaults, [...names, ...prose, ...LONG_NAMES]),
  ]);
  await restoreHandle?.evaluate(restorePage => restorePage());
  return { image, faults };
}
