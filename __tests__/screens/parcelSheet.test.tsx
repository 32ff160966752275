import { screen, within } from '@testing-library/react-native';
import { getPlot } from '../../dev/fixtures/createFixture';
import { PARCEL_IDS } from '../../dev/fixtures/parcelIds';
import { press, renderApp, selectPlot } from '../support/renderApp';
import { fixture } from '../support/testEnvironment';

function getRisksTile() {
  return within(screen.getByRole('button', { name: 'Risks' }));
}

describe('the parcel sheet', () => {
  it('shows every zone with its share and regulation link', async () => {
    await renderApp();
    await selectPlot();

    const [mainZone, otherZone] = await screen.findAllByRole('button', {
      name: 'Open the regulation',
    });

    expect(mainZone).toHaveTextContent(/Zone UB.*\d%/);
    expect(otherZone).toHaveTextContent(/Zone UA.*\d%/);
  });

  it('lists the risks when their count is pressed', async () => {
    await renderApp();
    await selectPlot();
    await getRisksTile().findByText('3');

    await press('Risks');

    expect(await screen.findByText('Clay shrinkage and swelling')).toBeOnTheScreen();
  });

  it('shows "Not verified" for the risks when their service fails, beside the sales', async () => {
    await renderApp({ behaviors: { risks: 'refusal' } });
    await selectPlot();

    expect(await getRisksTile().findByText('Not verified')).toBeOnTheScreen();
    expect(await screen.findAllByText(/^House · /)).toHaveLength(2);
  });

  it('retries the sales alone after a timeout', async () => {
    const { fakes } = await renderApp({ behaviors: { transactions: 'timeout' } });
    await selectPlot();
    await screen.findByText(/The DVF sales database is taking too long/);
    fakes.behaviors = {};
    fakes.requestLog = [];

    await press('Retry');

    expect(await screen.findAllByText(/^House · /)).toHaveLength(2);
    expect(fakes.requestLog).not.toContain('risks');
  });

  it('shows three sales of a block of flats until the list is expanded', async () => {
    await renderApp();
    await selectPlot(getPlot(fixture, PARCEL_IDS.withTwelveAddresses));
    expect(await screen.findAllByText(/^Flat · /)).toHaveLength(3);

    await press('Show 23 more sales');

    expect(screen.getAllByText(/^Flat · /)).toHaveLength(26);
  });
});
