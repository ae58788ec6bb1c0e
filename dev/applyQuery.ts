import type { InitialState } from '@react-navigation/native';

import { createChartPreference } from '../src/components/chart/chartSettings';
import { requireDefined } from '../src/core/requireDefined';
import type { Services } from '../src/services/Services';
import { createDistancePreference } from '../src/store/preferenceDefinitions';
import { previewDevice } from './previewDevice';
import { seedSetup } from './sampleData';
import { SCENARIOS } from './scenarios';

async function seedChartSettings(
  { preferences }: Services,
  toolId: string,
  distanceMm?: string,
  lineLogMar?: string,
): Promise<void> {
  if (distanceMm) {
    await preferences.write(
      createDistancePreference(toolId, Number(distanceMm)).key,
      distanceMm,
    );
  }
  if (lineLogMar) {
    await preferences.write(
      createChartPreference(toolId).key,
      JSON.stringify({ lineLogMar: Number(lineLogMar) }),
    );
  }
}

/** Seeds `services` as the query string asks, and returns the routes to open. Unknown keys become the tool's params. */
export async function applyQuery(
  query: URLSearchParams,
  services: Services,
): Promise<InitialState | undefined> {
  const {
    tool: toolId,
    scenario: scenarioName,
    pxPerMm,
    distanceMm,
    lineLogMar,
    ...params
  } = Object.fromEntries(query);
  if (!toolId && !scenarioName) {
    return undefined;
  }
  const scenario = scenarioName
    ? requireDefined(SCENARIOS[scenarioName], `scenario ${scenarioName}`)
    : {};
  if (scenario.setup !== false) {
    await seedSetup(services, {
      pxPerMm: pxPerMm ? Number(pxPerMm) : undefined,
      ...scenario.setup,
    });
  }
  await scenario.seed?.(services);
  if (toolId) {
    await seedChartSettings(services, toolId, distanceMm, lineLogMar);
  }
  previewDevice.update(scenario.device ?? {});

  const tabs = {
    name: 'Tabs',
    state: { routes: [{ name: scenario.tab ?? 'Home' }] },
  };
  const topRoute = toolId
    ? { name: 'Tool', params: { toolId, params } }
    : scenario.route;
  return { routes: topRoute ? [tabs, topRoute] : [tabs] };
}
