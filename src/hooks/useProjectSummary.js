import { useEffect, useState } from 'react';
import { useProjects } from '../context/ProjectsContext.js';
import { useServices } from '../context/ServicesContext.js';
import { warnOnFailure } from '../utils/warnOnFailure.js';

const DAMAGED_SUMMARY = { isDamaged: true };

/** Returns `{ project, thumbnailUri }`, `{ isDamaged }`, or an empty object while loading. */
export function useProjectSummary(projectId) {
  const { storage } = useServices();
  const { store } = useProjects();
  const [summary, setSummary] = useState({});

  useEffect(() => {
    let latestRequestId = 0;

    async function loadSummary() {
      const project = await store.loadProject(projectId);
      return { project, thumbnailUri: await storage.getFileUri(project.thumbnailUri) };
    }

    async function refreshSummary() {
      const requestId = ++latestRequestId;
      const loaded = await warnOnFailure(`load the summary of projectId=${projectId}`, loadSummary);
      if (requestId === latestRequestId) setSummary(loaded ?? DAMAGED_SUMMARY);
    }

    refreshSummary();
    return store.subscribe((changedId) => {
      if (changedId === projectId && store.getProjectIds().includes(projectId)) refreshSummary();
    });
  }, [projectId, storage, store]);

  return summary;
}
