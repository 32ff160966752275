import assert from 'node:assert/strict';
import { searchSampleAddress } from './support/searchSampleAddress';
import { testApp } from './support/testApp';

testApp('an address search opens the sheet of its parcel', async (app) => {
  await searchSampleAddress(app);

  const title = await app.page.getByRole('heading', { name: /^Parcel / }).textContent();

  assert.equal(title, 'Parcel AB 123');
});
