import type { ReactElement } from 'react';
import { type StoreApi, useStore } from 'zustand';
import { fakeSettingsSchema, type FakeSettingsStore } from './fakes/fakeSettings';

interface PreviewControlsProps {
  settings: FakeSettingsStore;
  lastSystemAction: StoreApi<string>;
}

/** A plain HTML form beside the phone frame, with one select for each fake setting. */
export function PreviewControls({ settings, lastSystemAction }: PreviewControlsProps): ReactElement {
  const values = useStore(settings);
  return (
    <aside id="preview-controls">
      <h2>Simulated phone</h2>
      {fakeSettingsSchema.keyof().options.map((name) => (
        <label key={name}>
          {name}
          <select
            name={name}
            value={values[name]}
            onChange={({ target }) => settings.setState({ [name]: target.value })}
          >
            {fakeSettingsSchema.shape[name].unwrap().options.map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <output>{useStore(lastSystemAction)}</output>
    </aside>
  );
}
