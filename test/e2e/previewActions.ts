// The app ignores a tap that follows another so quickly that the two form a double tap.
const DOUBLE_TAP_INTERVAL_MS = 500;
let lastPressTime = 0;

/** Opens the app without the preview's menu. The first call waits for Metro to bundle it. */
export async function openApp(page, { hasSampleData = false, options = {} } = {}) {
  const heading = page.getByRole('heading', { name: 'My Texts' });
  await page.goto('/?app');
  await heading.waitFor({ timeout: 120_000 });
  if (hasSampleData) {
    await page.evaluate(() => window.readlarkPreview.loadSampleData());
    await page.reload();
    await heading.waitFor();
  }
  await setOptions(page, options);
}

export function setOptions(page, options) {
  return page.evaluate((changes) => window.readlarkPreview.setOptions(changes), options);
}

export function findControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).first();
}

export async function pressControl(page, name, role) {
  await page.waitForTimeout(Math.max(0, lastPressTime + DOUBLE_TAP_INTERVAL_MS - Date.now()));
  await findControl(page, name, role).click();
  lastPressTime = Date.now();
}

export function openTab(page, name) {
  return pressControl(page, name, 'tab');
}

export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function sayWords(page, words) {
  await page.getByRole('button', { name: 'Stop', exact: true, disabled: false }).waitFor();
  await page.evaluate((transcript) => window.readlarkPreview.sayWords(transcript), words);
}

export async function scrollToText(page, text) {
  const locator = page.getByText(text, { exact: true }).filter({ visible: true }).first();
  await locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

export async function pasteText(page, { text, title, language }) {
  await pressControl(page, 'Add');
  await pressControl(page, /^Paste,/);
  await findControl(page, 'Text', 'textbox').fill(text);
  await findControl(page, 'Title', 'textbox').fill(title);
  if (language && language !== 'English') {
    await pressControl(page, /^Language,/);
    await pressControl(page, language, 'radio');
  }
  await pressControl(page, 'Save');
  await page.getByRole('button', { name: `${title},` }).waitFor();
}

export async function openPastedText(page, passage) {
  await pasteText(page, passage);
  await page.getByRole('button', { name: `${passage.title},` }).click();
  await findControl(page, 'Play').waitFor();
}

export async function buyPremium(page) {
  await openTab(page, 'Settings');
  await pressControl(page, /^Readlark Premium/);
  await pressControl(page, 'Buy');
  await waitForText(page, 'You have Premium');
}

/** Returns an array that collects the page's warnings, errors and uncaught exceptions. */
export function collectProblems(page) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) problems.push(message.text());
  });
  return problems;
}
