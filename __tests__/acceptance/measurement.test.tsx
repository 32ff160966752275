import { fireEventAsync, screen } from '@testing-library/react-native';
import { openShapesList, RECTANGLE_CORNERS, saveRectangle } from '../support/drawShapes';
import { press, renderApp, tapMap } from '../support/renderApp';

it('4. A polygon of 20 m × 10 m measures 200 m²', async () => {
  await renderApp();

  await press('Measure and draw');
  await press('Polygon', 'radio');
  for (const corner of RECTANGLE_CORNERS) await tapMap(corner);
  await press('Finish');
  await press('Save');

  expect(await screen.findByText('Shape saved · 200.00 m²')).toBeOnTheScreen();
});

it('5. With hectares as the area unit, the same shape shows 0.02 ha', async () => {
  await renderApp();
  await saveRectangle();

  await press('Settings');
  await press(/^Area unit/);
  await fireEventAsync(screen.getByLabelText('Area unit'), 'valueChange', 'ha');
  await press('Done');
  await press('Back');
  await openShapesList();

  expect(await screen.findByText('0.02 ha · Today')).toBeOnTheScreen();
});
