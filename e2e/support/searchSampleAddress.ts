import type { Driver } from '../../dev/preview/driver/driver';

/** Selects parcel AB 123 through its address. */
export async function searchSampleAddress(app: Driver): Promise<void> {
  await app.openMenuEntry('Search');
  await app.fill('Address or municipality', '14 rue des tilleuls');
  await app.press('14 Rue des Tilleuls');
}
