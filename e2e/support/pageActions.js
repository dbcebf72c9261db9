/** Delivers an `ortak://` link to the app, which must already show a signed-in screen. */
export function openLink(page, url) {
  return page.evaluate(link => window.ortakPreview.openLink(link), url);
}

/** Presses `control`, a locator that opens a picker, and picks the files at `filePaths`. */
export async function pickFiles(control, filePaths) {
  const [fileChooser] = await Promise.all([
    control.page().waitForEvent('filechooser'),
    control.click(),
  ]);
  await fileChooser.setFiles(filePaths);
}

/** Like `page.getByText`, without the screens that stay mounted behind the current one. */
export function getVisibleText(page, text, options) {
  return page.getByText(text, options).filter({ visible: true });
}

/** Returns the first control of the current screen with this role whose name contains `name`. */
export function getVisibleControl(page, role, name) {
  return page.getByRole(role, { name }).filter({ visible: true }).first();
}

export function pressControl(page, role, name) {
  return getVisibleControl(page, role, name).click();
}
