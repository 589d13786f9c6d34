// The editor settings, which apply to every project and are saved automatically.

import { createContext, use, useEffect, useState } from 'react';
import { createAutosave } from '../services/autosave.js';
import { flushOnBackground } from '../services/flushOnBackground.js';
import { loadEditorSettings, saveEditorSettings } from '../services/settingsStore.js';
import { DEFAULT_EDITOR_SETTINGS } from '../constants/defaults.js';
import { createObservable } from '../utils/observable.js';
import { useFeedback } from './FeedbackContext.js';
import { useServices } from './ServicesContext.js';

const SettingsContext = createContext(null);

function createSettings(storage, feedback) {
  const state = createObservable(DEFAULT_EDITOR_SETTINGS);
  const autosave = createAutosave({
    save: () => saveEditorSettings(storage, state.get()),
    onError: (error) => feedback.reportError(error, 'errors.settingsFailed'),
  });

  function updateSettings(fields) {
    state.merge(fields);
    autosave.markChanged();
  }

  return { state, flush: autosave.flush, updateSettings };
}

export function SettingsProvider({ children }) {
  const { storage } = useServices();
  const feedback = useFeedback();
  const [settings] = useState(() => createSettings(storage, feedback));

  useEffect(() => {
    loadEditorSettings(storage).then(settings.state.set, feedback.reportCrash);
    return flushOnBackground(settings.flush);
  }, [storage, feedback, settings]);

  return <SettingsContext value={settings}>{children}</SettingsContext>;
}

/** Returns `{ state, updateSettings }`; `state` is an observable. */
export function useSettings() {
  return use(SettingsContext);
}
