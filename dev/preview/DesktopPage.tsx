import type { ReactNode } from 'react';
import { VALMERY } from '../fixtures/municipalities';
import { SAMPLE_ADDRESS } from '../fixtures/parcelIds';
import { SCENARIOS } from './scenarios';

function ParameterLinks({ name, values }: { name: string; values: readonly string[] }): ReactNode {
  return values.map((value) => {
    const query = new URLSearchParams(window.location.search);
    query.set(name, value);
    return (
      <a key={value} href={`?${query}`}>
        {value}
      </a>
    );
  });
}

/** Shows the app in an iframe, so that its dialogs and window dimensions are those of a phone. */
export function DesktopPage(): ReactNode {
  return (
    <main className="desktop">
      <iframe title="Arpent" src={`/phone${window.location.search}`} />
      <aside>
        <h1>Arpent preview</h1>
        <p>The data covers one fictional municipality, {VALMERY.name}.</p>
        <h2>Search for</h2>
        <code>
          {SAMPLE_ADDRESS.houseNumber} {SAMPLE_ADDRESS.street}
        </code>{' '}
        or <code>{VALMERY.inseeCode} AB 123</code>
        <h2>Long press</h2>
        Hold the mouse button on the map, or right-click.
        <h2>Scenario</h2>
        <ParameterLinks name="scenario" values={SCENARIOS} />
        <h2>Device language</h2>
        <ParameterLinks name="language" values={['fr', 'en']} />
      </aside>
    </main>
  );
}
