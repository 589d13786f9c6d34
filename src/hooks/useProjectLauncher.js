import { useNavigation } from '@react-navigation/native';
import { useFeedback } from '../context/FeedbackContext.js';
import { useProjects } from '../context/ProjectsContext.js';

/** Returns the actions that open a project from Home and navigate to it. */
export function useProjectLauncher() {
  const navigation = useNavigation();
  const { runTask } = useFeedback();
  const { createProject, openProject } = useProjects();

  function launchNewProject(asset) {
    return runTask('import', async () => {
      await createProject(asset);
      navigation.navigate('Crop');
    });
  }

  function launchProject(projectId) {
    return runTask('open', async () => {
      const session = await openProject(projectId);
      navigation.navigate(session.state.get().status === 'cropping' ? 'Crop' : 'Editor');
    });
  }

  /** Continues a pick that ended after Android killed the app. */
  function launchPendingPhoto({ asset, projectId }) {
    if (projectId === null) return launchNewProject(asset);
    return runTask('import', async () => {
      const session = await openProject(projectId);
      navigation.navigate('Editor');
      await session.importBackgroundPhoto(asset);
      navigation.navigate('Background');
    });
  }

  return { launchNewProject, launchProject, launchPendingPhoto };
}
