import { createRoot } from 'react-dom/client';
import { Dimensions, TextInput } from 'react-native';

import { App } from '../src/App';
import { TOOLS } from '../src/features/registry';
import { applyQuery } from './applyQuery';
import { previewDevice } from './previewDevice';
import { SCENARIOS } from './scenarios';
import { createPreviewServices } from './standIns/createPreviewServices';
import { openPreviewStorage } from './standIns/previewStorage';
import { Workbench } from './Workbench';

// @gorhom/bottom-sheet calls this by its current name, which react-native-web lacks.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

// A browser has no system text size, so `fontScale=` supplies the one that layouts read.
const fontScale = Number(
  new URLSearchParams(location.search).get('fontScale') ?? 1,
);
const getDimensions = Dimensions.get;
Dimensions.get = name => ({ ...getDimensions(name), fontScale });

const root = createRoot(document.getElementById('root') as HTMLElement);
const isDesktopWindow = matchMedia(
  '(min-width: 1200px) and (pointer: fine)',
).matches;

if (isDesktopWindow && window === window.top) {
  root.render(<Workbench />);
} else {
  // Read by the panel, the browser tests and the screenshot script.
  Object.assign(window, {
    previewDevice,
    previewCatalog: {
      scenarioNames: Object.keys(SCENARIOS),
      toolIds: TOOLS.map(tool => tool.id),
    },
  });
  const query = new URLSearchParams(location.search);
  // A named state starts from nothing and leaves the stored preview data alone.
  const isTemporary = query.has('tool') || query.has('scenario');
  const services = createPreviewServices(
    await openPreviewStorage(!isTemporary),
  );
  const initialNavigationState = await applyQuery(query, services);
  root.render(
    <App services={services} initialNavigationState={initialNavigationState} />,
  );
}
