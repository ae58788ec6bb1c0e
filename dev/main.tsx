import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';

import { App } from '../src/App';
import { applyQuery } from './applyQuery';
import { previewDevice } from './previewDevice';
import { createPreviewServices } from './standIns/createPreviewServices';
import { openPreviewStorage } from './standIns/previewStorage';
import { Workbench } from './Workbench';

// @gorhom/bottom-sheet calls this by its current name, which react-native-web lacks.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

const root = createRoot(document.getElementById('root') as HTMLElement);
const isDesktopWindow = matchMedia(
  '(min-width: 1200px) and (pointer: fine)',
).matches;

if (isDesktopWindow && window === window.top) {
  root.render(<Workbench />);
} else {
  window.previewDevice = previewDevice;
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
