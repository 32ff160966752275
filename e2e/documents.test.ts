import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import type { Locator } from 'playwright-core';
import type { Driver } from '../dev/preview/driver/driver';
import { searchSampleAddress } from './support/searchSampleAddress';
import { testApp } from './support/testApp';

const SWIPE_STEP_PX = 15;

/** Sends touch events, because a mouse drag ends with a click on the row. */
async function swipeLeft(row: Locator): Promise<void> {
  const box = await row.boundingBox();
  assert.ok(box);
  const session = await row.page().context().newCDPSession(row.page());
  const y = box.y + box.height / 2;
  const startX = box.x + box.width - SWIPE_STEP_PX;
  for (let x = startX; x > box.x; x -= SWIPE_STEP_PX) {
    const type = x === startX ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Returns the PDF, once it is open in the viewer. */
async function generateCadastralPlan(app: Driver): Promise<Buffer> {
  await app.selectSampleParcel();
  await app.press('Generate document');
  await app.press('Generate 1 document');
  return app.readOpenPdf();
}

async function readOpenPdfText(app: Driver): Promise<string> {
  return execFileSync('pdftotext', ['-', '-'], { input: await app.readOpenPdf() }).toString();
}

testApp('an address search leads to the opened cadastral plan of its parcel', async (app) => {
  await searchSampleAddress(app);
  await app.press('Generate document');
  await app.press('1:1,000', 'radio');
  await app.press('Generate 1 document');
  await app.waitForText('Page 1 of 1');

  const text = await readOpenPdfText(app);

  assert.match(text, /Cadastral plan/);
  assert.match(text, /Parcel AB 123 · 14 Rue des Tilleuls/);
  assert.match(text, /1:1,000/);
});

testApp('a document is shared from the history after a restart', async (app) => {
  const expectedBytes = await generateCadastralPlan(app);
  await app.restart();
  await app.openMenuEntry('Documents');

  const { fileName, bytes } = await app.readDownload(() => app.press('Share Cadastral plan'));

  assert.match(fileName, /^cadastral-plan_valmery_ab-123_\d{4}-\d{2}-\d{2}\.pdf$/);
  assert.deepEqual(bytes, expectedBytes);
});

testApp('a swipe reveals the button that deletes a document', async (app) => {
  await generateCadastralPlan(app);
  await app.restart();
  await app.openMenuEntry('Documents');
  await app.waitUntilIdle();

  await swipeLeft(app.page.getByRole('button', { name: /^\W*Cadastral plan/ }));
  await app.press('Delete Cadastral plan');
  await app.press('Delete');

  await app.waitForText('No documents yet');
});

testApp('all six documents are generated together and listed', async (app) => {
  await app.selectSampleParcel();
  await app.press('Generate document');
  await app.press('Select all');
  await app.press('Generate 6 documents');
  await app.waitForText('6 of 6 ready');
  await app.press('Land value notice');

  const text = await readOpenPdfText(app);

  assert.match(text, /Sales within 500\sm/);
});
