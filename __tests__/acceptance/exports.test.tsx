import { screen } from '@testing-library/react-native';
import { createPermits } from '../../dev/fixtures/permits';
import { listFilePaths, readCsv } from '../support/exports';
import { openMenuEntry, press, renderApp, typeText } from '../support/renderApp';
import { fixture } from '../support/testEnvironment';

it('11. Exporting the PD permits of a municipality saves a CSV with the rows of the list, each with an address', async () => {
  const expectedCount = createPermits(fixture).filter(({ kind }) => kind === 'PD').length;
  const { device } = await renderApp();
  await openMenuEntry(/Prospecting/);
  await press('Permits', 'tab');
  await press(/Choose a municipality/);
  await typeText('Name or code', 'valmery');
  await press(/^Valmery/);
  await press(/^Filters/);
  await press(/PD/, 'checkbox');
  await press(/^Show (results|\d)/);

  await press(`Export ${expectedCount} rows`);
  await press('Create the export');
  await screen.findByRole('button', { name: 'Share' });
  await press('Back');
  await press('Back');
  await openMenuEntry(/Saved exports/);

  expect(await screen.findByText('Permits · Valmery (10510)')).toBeVisible();
  expect(screen.getByText(`${expectedCount} permits`)).toBeVisible();
  const [csvPath = ''] = listFilePaths(device).filter((path) => path.endsWith('.csv'));
  expect(readCsv(device, csvPath)).toMatchObject(
    Array(expectedCount).fill({
      Address: expect.stringMatching(/\S/),
      'Permit kind': 'Demolition permit',
    }),
  );
});
