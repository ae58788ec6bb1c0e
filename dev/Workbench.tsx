import { useEffect, useRef, useState, type ReactElement } from 'react';

import { INITIAL_DEVICE_STATE, type DeviceState } from './previewDevice';
import { SCENARIOS } from './scenarios';

const FRAME_SIZES = {
  Phone: { width: 390, height: 844 },
  'Small phone': { width: 320, height: 568 },
  Landscape: { width: 844, height: 390 },
  Tablet: { width: 820, height: 1180 },
};

const RANGES = [
  { name: 'rollDeg', label: 'Roll', min: -90, max: 90, step: 1 },
  { name: 'pitchDeg', label: 'Pitch', min: -60, max: 60, step: 1 },
  { name: 'headingDeg', label: 'Turn', min: -60, max: 60, step: 1 },
  { name: 'faceCount', label: 'Faces', min: 0, max: 2, step: 1 },
  { name: 'faceDistanceMm', label: 'Face, mm', min: 150, max: 6000, step: 50 },
  { name: 'faceYawDeg', label: 'Face yaw', min: -40, max: 40, step: 1 },
  { name: 'gazeRightDeg', label: 'Gaze right', min: -40, max: 40, step: 5 },
  { name: 'gazeUpDeg', label: 'Gaze up', min: -40, max: 40, step: 5 },
] as const;

const SWITCHES = [
  { name: 'isCameraAllowed', label: 'Camera allowed' },
  { name: 'hasCamera', label: 'Has a camera' },
  { name: 'reportsFocalLength', label: 'Reports focal length' },
  { name: 'hasMotionSensors', label: 'Has motion sensors' },
  { name: 'failsWrites', label: 'Writes fail' },
  { name: 'failsCapture', label: 'Captures fail' },
  { name: 'failsDatabaseOpen', label: 'Database will not open' },
] as const;

const POLL_INTERVAL_MS = 200;

/** On a desktop window: the app in a phone frame, and the panel that drives its device. */
export function Workbench(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [sizeName, setSizeName] = useState<keyof typeof FRAME_SIZES>('Phone');
  const [state, setState] = useState(INITIAL_DEVICE_STATE);

  useEffect(() => {
    const timer = setInterval(
      () =>
        setState(
          frameRef.current?.contentWindow?.previewDevice?.getState() ??
            INITIAL_DEVICE_STATE,
        ),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  function updateDevice(changes: Partial<DeviceState>): void {
    frameRef.current?.contentWindow?.previewDevice?.update(changes);
    setState({ ...state, ...changes });
  }

  return (
    <div className="workbench">
      <iframe
        ref={frameRef}
        title="Arcmin"
        src={location.href}
        {...FRAME_SIZES[sizeName]}
      />
      <aside>
        <h1>Arcmin preview</h1>
        <label>
          Device
          <select
            value={sizeName}
            onChange={event =>
              setSizeName(event.target.value as typeof sizeName)
            }
          >
            {Object.keys(FRAME_SIZES).map(name => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </label>
        <label>
          Scenario
          <select
            value={new URLSearchParams(location.search).get('scenario') ?? ''}
            onChange={({ target }) =>
              location.assign(
                target.value ? `?scenario=${target.value}` : location.pathname,
              )
            }
          >
            <option value="">Stored data</option>
            {Object.keys(SCENARIOS).map(name => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </label>
        {RANGES.map(({ name, label, ...range }) => (
          <label key={name}>
            {label}: {state[name]}
            <input
              type="range"
              {...range}
              value={state[name]}
              onChange={({ target }) =>
                updateDevice({ [name]: target.valueAsNumber })
              }
            />
          </label>
        ))}
        {SWITCHES.map(({ name, label }) => (
          <label key={name}>
            {label}
            <input
              type="checkbox"
              checked={state[name]}
              onChange={({ target }) =>
                updateDevice({ [name]: target.checked })
              }
            />
          </label>
        ))}
        <div>
          Brightness: {state.isBrightnessForced ? 'maximum' : 'system'}. Screen:{' '}
          {state.isKeptAwake ? 'kept awake' : 'may sleep'}.
        </div>
        {state.lastSharedContent && (
          <pre>Shared: {state.lastSharedContent}</pre>
        )}
      </aside>
    </div>
  );
}
