import assert from 'node:assert/strict';
import { testApp } from './support/testApp';

testApp('an address search opens the sheet of its parcel', async (app) => {
  await app.openMenuEntry('Search');
  await app.fill('Address or municipality', '14 rue des tilleuls');
  await app.press('14 Rue des Tilleuls');

  const title = await app.page.getByRole('heading', { name: /^Parcel / }).textContent();

  assert.equal(title, 'Parcel AB 123');
});
