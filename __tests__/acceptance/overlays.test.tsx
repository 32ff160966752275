import { screen } from '@testing-library/react-native';
import { createCropFields } from '../../dev/fixtures/crops';
import { findInteriorPoint } from '../../src/domain/geometry';
import { enableOverlay, longPressMap } from '../support/overlayScreens';
import { press, renderApp } from '../support/renderApp';
import { fixture } from '../support/testEnvironment';

const WHEAT_FIELD_POINT = findInteriorPoint(
  createCropFields(fixture).find(({ crop }) => crop.code === 'BTH').geometry,
);

it('8. A long press on a field shows its crop name and coordinates, and Copy copies "lat, lon"', async () => {
  const { device } = await renderApp();
  const expectedCoordinates = `${WHEAT_FIELD_POINT.lat.toFixed(6)}, ${WHEAT_FIELD_POINT.lon.toFixed(6)}`;

  await enableOverlay(/Agricultural register/);
  await longPressMap(WHEAT_FIELD_POINT);
  await press('Copy');

  expect(await screen.findByText('Winter soft wheat')).toBeOnTheScreen();
  expect(screen.getByText(expectedCoordinates)).toBeOnTheScreen();
  expect(device.log.copiedTexts).toEqual([expectedCoordinates]);
});
