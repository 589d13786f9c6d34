// The project store, and the session of the one project that is open.

import { createContext, use, useEffect, useMemo, useState } from 'react';
import { createProjectFromPhoto } from '../services/createProjectFromPhoto.js';
import { flushOnBackground } from '../services/flushOnBackground.js';
import { openProjectSession } from '../services/session/projectSession.js';
import { createProjectStore } from '../services/store/projectStore.js';
import { useFeedback } from './FeedbackContext.js';
import { useServices } from './ServicesContext.js';

const ProjectsContext = createContext(null);

function createProjectActions({ services, feedback, setSession }) {
  const store = createProjectStore(services);

  async function openProject(projectId, source) {
    const session = await openProjectSession({
      services,
      store,
      projectId,
      source,
      onSaveError: (error) => feedback.reportError(error, 'tasks.autosave.failure'),
      onError: feedback.reportCrash,
    });
    setSession(session);
    return session;
  }

  async function createProject(asset) {
    const { projectId, source } = await createProjectFromPhoto({ services, store, asset });
    return openProject(projectId, source);
  }

  return { store, openProject, createProject, closeProject: () => setSession(null) };
}

export function ProjectsProvider({ children }) {
  const services = useServices();
  const feedback = useFeedback();
  const [session, setSession] = useState(null);
  const [actions] = useState(() => createProjectActions({ services, feedback, setSession }));

  useEffect(() => {
    if (!session) return undefined;
    const unsubscribe = flushOnBackground(session.flush);
    return () => {
      unsubscribe();
      session.close();
    };
  }, [session]);

  const value = useMemo(() => ({ ...actions, session }), [actions, session]);
  return <ProjectsContext value={value}>{children}</ProjectsContext>;
}

/** Returns `{ store, session, openProject, createProject, closeProject }`. */
export function useProjects() {
  return use(ProjectsContext);
}
