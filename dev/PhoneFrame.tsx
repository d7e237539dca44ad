import type { ReactNode } from 'react';
import { DEMO_PIN } from './scenarios/demoPin';
import { SCENARIOS } from './scenarios/loadScenario';

function buildScenarioUrl(url: URL, scenario: string): string {
  const scenarioUrl = new URL(url);
  scenarioUrl.searchParams.set('scenario', scenario);
  return scenarioUrl.href;
}

/** Shows the app at `url` in a phone-size frame, beside the demo scenarios. */
export function PhoneFrame({ url }: { url: URL }): ReactNode {
  return (
    <div className="frame" lang="en">
      <iframe title="Sobra" src={`${url.pathname}${url.search}#app`} />
      <aside>
        <h1>Sobra</h1>
        <p>
          The phone app’s own screens, with browser stand-ins for the device. A scenario replaces
          this browser’s data. Its PIN is <strong>{DEMO_PIN}</strong>.
        </p>
        {Object.entries(SCENARIOS).map(([name, { description }]) => (
          <a key={name} href={buildScenarioUrl(url, name)}>
            <strong>{name}</strong>
            {description}
          </a>
        ))}
      </aside>
    </div>
  );
}
