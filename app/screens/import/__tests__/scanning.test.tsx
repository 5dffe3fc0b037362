import { fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { createTestDevice } from '../../../../test/harness/createTestDevice';
import { countRows } from '../../../../test/harness/databaseQueries';
import { setPageText } from '../../../../test/harness/deviceState';
import { advanceTime, relaunchAfterCrash, renderApp } from '../../../../test/harness/renderApp';
import { reopenApp } from '../../../../test/harness/reopenApp';
import {
  chooseSource,
  pressControl,
  scanPage,
  typeText,
} from '../../../../test/harness/userActions';

let device;
beforeEach(async () => {
  device = await renderApp();
});

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

function expectNothingStored() {
  expect(countRows(device, 'passages')).toBe(0);
  expect([...device.fileStorage.listFiles(), ...device.fileStorage.temporaryUris]).toEqual([]);
}

test('saves a photographed page with its image and boxes, and clears the cache', async () => {
  await scanPage();

  await pressControl('Save');

  expect(device.fileStorage.listFiles()).toHaveLength(1);
  expect(device.fileStorage.temporaryUris.size).toBe(0);
  expect(countRows(device, 'sentenceBoxes')).toBeGreaterThan(0);
});

test.each([
  ['Camera', 'The camera is switched off'],
  ['Photos', 'Photos are switched off'],
])('continues from %s once its permission is granted in Settings', async (source, title) => {
  device.imageSource.outcome = 'permissionDenied';
  await chooseSource(source);
  expect(getHeading(title)).toBeOnTheScreen();

  await pressControl('Open Settings');
  device.imageSource.outcome = 'picked';
  await reopenApp();

  expect(getHeading('Frame your page')).toBeOnTheScreen();
});

test('offers Paste when the camera is denied', async () => {
  device.imageSource.outcome = 'permissionDenied';
  await chooseSource('Camera');

  await pressControl('Paste text instead');

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('');
});

test.each(['Camera', 'PDF'])('returns to the sources when %s is cancelled', async (source) => {
  device.imageSource.outcome = device.pdfRenderer.outcome = 'canceled';

  await chooseSource(source);

  expect(getHeading('Add a text')).toBeOnTheScreen();
  expectNothingStored();
});

test('keeps the photo when choosing another one is cancelled', async () => {
  await chooseSource('Camera');
  device.imageSource.outcome = 'canceled';

  await pressControl('Choose another photo');

  expect(getHeading('Frame your page')).toBeOnTheScreen();
});

test('keeps the draft when adding a page is cancelled', async () => {
  await scanPage();
  device.imageSource.outcome = 'canceled';

  await pressControl('Add another page');

  expect(screen.getByLabelText('Text')).toHaveDisplayValue(/The Red Kite/);
});

test('asks for better light when a page has no text, and retries', async () => {
  setPageText(device, '');
  await scanPage();
  expect(getHeading('No readable text; try better light')).toBeOnTheScreen();
  setPageText(device, 'The moon is bright.');

  await pressControl('Retry');
  await pressControl('Use this page');

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('The moon is bright.');
});

test('reads a page without text again in another language', async () => {
  setPageText(device, '');
  await scanPage();
  setPageText(device, '나는 학교에 가요.');

  await pressControl('The page is not in English');
  await pressControl('Korean', 'radio');

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('나는 학교에 가요.');
});

test('applies the rotation and the crop before recognition', async () => {
  await chooseSource('Camera');
  const layout = { width: 444, height: 2_000 };
  fireEvent(screen.getByLabelText('Your photo'), 'layout', { nativeEvent: { layout } });

  await pressControl('Rotate');
  const [topLeftHandle] = screen.UNSAFE_getAllByType(GestureDetector);
  const drag = [0, 0, 100, 100].map((translationX) => ({ translationX, translationY: 0 }));
  await advanceTime(0, () => fireGestureHandler(topLeftHandle.props.gesture, drag));
  await pressControl('Use this page');

  expect(device.imageSource.edits).toEqual([
    { rotationDegrees: 90, crop: { x: 0.25, y: 0, w: 0.75, h: 1 } },
  ]);
});

test.each([
  ['locked', 'This PDF is locked'],
  ['corrupt', 'This PDF is damaged'],
  ['empty', 'This PDF is empty'],
])('explains a PDF that is %s', async (outcome, title) => {
  device.pdfRenderer.outcome = outcome;

  await chooseSource('PDF');

  expect(getHeading(title)).toBeOnTheScreen();
});

test('renders a PDF one page at a time and shows the progress', async () => {
  device.pdfRenderer.pageCount = 3;
  device.ocr.delayMs = 1_000;

  await chooseSource('PDF');
  await advanceTime(1_000);

  expect(getHeading('Reading page 2 of 3')).toBeOnTheScreen();
  expect(device.pdfRenderer.renderedPageIndexes).toEqual([0, 1]);
});

test.each([
  ['3', 'Read pages 3 to 22', 20],
  ['30', 'Read page 30', 1],
])('reads a PDF of 30 pages from page %s', async (firstPage, label, expectedCount) => {
  device.pdfRenderer.pageCount = 30;
  setPageText(device, 'The moon is bright.');
  await chooseSource('PDF');

  await typeText('First page', firstPage);
  await pressControl(label);

  expect(device.pdfRenderer.renderedPageIndexes).toHaveLength(expectedCount);
  expect(device.pdfRenderer.renderedPageIndexes[0]).toBe(firstPage - 1);
});

test.each(['0', '31', '1.5', ''])('refuses %j as the first of 30 pages', async (firstPage) => {
  device.pdfRenderer.pageCount = 30;
  await chooseSource('PDF');

  await typeText('First page', firstPage);

  expect(screen.getByText('Type a page from 1 to 30.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Read pages' })).toBeDisabled();
});

test('names an unreadable PDF page and saves the others', async () => {
  Object.assign(device.pdfRenderer, { pageCount: 3, unreadablePageIndexes: [1] });

  await chooseSource('PDF');
  expect(screen.getByText(/could not read page 2\./)).toBeOnTheScreen();
  await pressControl('Save');

  expect(device.fileStorage.listFiles()).toHaveLength(2);
});

test('says so when no page of a PDF is readable', async () => {
  device.pdfRenderer.unreadablePageIndexes = [0, 1];

  await chooseSource('PDF');

  expect(getHeading('That page did not open')).toBeOnTheScreen();
});

test('stops a PDF on Cancel and leaves no passage and no file', async () => {
  device.ocr.delayMs = 1_000;
  await chooseSource('PDF');

  await pressControl('Cancel');
  await advanceTime(5_000);

  expect(device.pdfRenderer.renderedPageIndexes).toEqual([0]);
  expectNothingStored();
});

test('continues with the photo that was taken while Android destroyed the app', async () => {
  screen.unmount();
  device = await createTestDevice();
  const uri = device.fileStorage.addTemporaryFile('pending.jpg');
  device.imageSource.pendingImage = { uri, width: 1000, height: 1400 };

  await renderApp(device);
  await pressControl('Use this page');
  await pressControl('Save');

  expect([...device.fileStorage.urisByPath.values()]).toEqual([uri]);
});

test('removes the files of an import that the app died in', async () => {
  await scanPage();
  const { importFile } = device.fileStorage;
  device.fileStorage.importFile = (...copy) =>
    importFile(...copy).then(() => new Promise(() => {}));
  await pressControl('Save');
  expect(device.fileStorage.listFiles()).toHaveLength(1);

  device = await relaunchAfterCrash(device);

  expectNothingStored();
});
