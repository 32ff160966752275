import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildMunicipalityCriteria } from '../../dev/fixtures/prospectingCriteria';
import type { ProspectingFilters } from '../../src/domain/prospecting/filters';
import type { Dataset } from '../../src/domain/prospecting/query';
import { openMenuEntry, press, renderApp, typeText } from './renderApp';
import { fixture, startTestServices, type TestOptions } from './testEnvironment';

/** Launches the app with stored criteria for Valmery. */
export async function renderWithCriteria(
  dataset: Dataset,
  filters: ProspectingFilters = {},
  options: TestOptions = {},
) {
  const { services, device } = await startTestServices(options);
  await services.stores.prospecting.update(() =>
    buildMunicipalityCriteria(dataset, fixture.municipality, filters),
  );
  return renderApp({ ...options, device });
}

export async function openProspecting(...args: Parameters<typeof renderWithCriteria>) {
  const environment = await renderWithCriteria(...args);
  await openMenuEntry(/Prospecting/);
  return environment;
}

export function findExportButton(rowCount: number) {
  return screen.findByRole('button', {
    name: new RegExp(`^Export ${rowCount.toLocaleString('en')} rows?$`),
  });
}

export function findMountedRows() {
  return screen.findAllByHintText('Shows this row on the map');
}

export async function searchRows(text: string) {
  await press('Search the results');
  await typeText('Street, number or reference', text);
}

export async function pressFirstRow() {
  const [row] = await findMountedRows();
  await act(async () => fireEvent.press(row));
}
