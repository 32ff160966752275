import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { testApp } from './support/testApp';

testApp('an address search leads to the opened cadastral plan of its parcel', async (app) => {
  await app.openMenuEntry('Search');
  await app.fill('Address or municipality', '14 rue des tilleuls');
  await app.press('14 Rue des Tilleuls');
  await app.press('Generate document');
  await app.press('1:1,000', 'radio');
  await app.press('Generate 1 document');
  await app.waitForText('Page 1 of 1');

  const text = execFileSync('pdftotext', ['-', '-'], { input: await app.readOpenPdf() }).toString();

  assert.match(text, /Cadastral plan/);
  assert.match(text, /Parcel AB 123 · 14 Rue des Tilleuls/);
  assert.match(text, /1:1,000/);
});

testApp('a document is shared from the history after a restart', async (app) => {
  await app.selectSampleParcel();
  await app.press('Generate document');
  await app.press('Generate 1 document');
  const expectedBytes = await app.readOpenPdf();
  await app.restart();
  await app.openMenuEntry('Documents');

  const { fileName, bytes } = await app.readDownload(() => app.press('Share Cadastral plan'));

  assert.match(fileName, /^cadastral-plan_valmery_ab-123_\d{4}-\d{2}-\d{2}\.pdf$/);
  assert.deepEqual(bytes, expectedBytes);
});

testApp('a swipe reveals the button that deletes a document', async (app) => {
  await app.selectSampleParcel();
  await app.press('Generate document');
  await app.press('Generate 1 document');
  await app.readOpenPdf();
  await app.restart();
  await app.openMenuEntry('Documents');
  await app.waitUntilIdle();
  const { mouse } = app.page;
  const row = await app.page.getByRole('button', { name: /^\W*Cadastral plan/ }).boundingBox();
  assert.ok(row);
  const y = row.y + row.height / 2;

  await mouse.move(row.x + row.width - 10, y);
  await mouse.down();
  await mouse.move(row.x + 10, y, { steps: 12 });
  await mouse.up();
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

  const text = execFileSync('pdftotext', ['-', '-'], { input: await app.readOpenPdf() }).toString();

  assert.match(text, /Sales within 500\sm/);
});
