const OUTPUT_DIRECTORY = 'screenshots';
const LANGUAGES = (process.env.SCREEN_LANGUAGES ?? 'en,de').split(',');
const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];
// Covers the layout pass, the sheet's spring and the tiles' fade after a resize.
const SETTLE_DELAY_MS = 700;

const sessionsByPage = new WeakMap();

const changeLanguage = (page, language) =>
  page.evaluate((code) => void globalThis.preview.i18n.changeLanguage(code), language);

async function emulatePhone(page, { viewport, insets }) {
  if (!sessionsByPage.has(page)) sessionsByPage.set(page, await page.context().newCDPSession(page));
  await sessionsByPage.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
}

async function writeContactSheet(page, name, images) {
  const sheet = await page
    .context()
    .browser()
    .newPage({ viewport: { width: 100, height: 100 } });
  const imageTags = images.map(
    ({ png, width }) => `<img width="${width}" src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await sheet.setContent(
    `<body style="display:flex;align-items:start;gap:8px;width:max-content;margin:0;padding:8px;background:#8892a6">${imageTags.join('')}`,
  );
  await sheet.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, fullPage: true });
  await sheet.close();
}

/**
 * Writes `screenshots/<name>.png`: the page on both phones in each of SCREEN_LANGUAGES, side by side.
 * Each picture is also kept at full size in `screenshots/single/`. `prepare` runs in English after
 * each resize, for example to scroll. `triggerName` names a button to press after each change of language,
 * for a dialog or field errors, which are worded at the press. Leaves the page in English on the larger phone.
 */
export async function captureScreen(page, name, { prepare, triggerName } = {}) {
  const trigger =
    triggerName && (await page.getByRole('button', { name: triggerName, exact: true }).elementHandle());
  const images = [];
  for (const phone of PHONES) {
    await emulatePhone(page, phone);
    await prepare?.();
    for (const language of LANGUAGES) {
      await changeLanguage(page, language);
      await trigger?.dispatchEvent('click');
      await page.waitForTimeout(SETTLE_DELAY_MS);
      const { width } = phone.viewport;
      images.push({
        width,
        png: await page.screenshot({ path: `${OUTPUT_DIRECTORY}/single/${name}-${width}-${language}.png` }),
      });
    }
    await changeLanguage(page, 'en');
  }
  await emulatePhone(page, PHONES[0]);
  await writeContactSheet(page, name, images);
}
