// Starts a project from the gallery or the camera, and lists the recent projects.

import { useFocusEffect } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import ConfirmDialog from '../components/common/ConfirmDialog.js';
import Page from '../components/common/Page.js';
import EmptyProjects from '../components/home/EmptyProjects.js';
import HomeHeader from '../components/home/HomeHeader.js';
import ProjectCard from '../components/home/ProjectCard.js';
import { GUTTER } from '../constants/theme.js';
import { useFeedback } from '../context/FeedbackContext.js';
import { useProjects } from '../context/ProjectsContext.js';
import { usePendingPhoto } from '../hooks/usePendingPhoto.js';
import { usePhotoPicker } from '../hooks/usePhotoPicker.js';
import { useProjectLauncher } from '../hooks/useProjectLauncher.js';

const GRID_GAP = 12;
const MIN_COLUMN_COUNT = 2;
const PREFERRED_CARD_SIZE = 180;

export default function HomeScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { runTask } = useFeedback();
  const { store, closeProject } = useProjects();
  const { launchNewProject, launchProject, launchPendingPhoto } = useProjectLauncher();
  const choosePhoto = usePhotoPicker();
  const projectIds = useSyncExternalStore(store.subscribe, store.getProjectIds);
  const [projectIdToDelete, setProjectIdToDelete] = useState(null);

  useFocusEffect(closeProject);
  usePendingPhoto(launchPendingPhoto);

  const gridWidth = useSafeAreaFrame().width - insets.left - insets.right - 2 * GUTTER;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / PREFERRED_CARD_SIZE));
  const cardSize = (gridWidth - GRID_GAP * (columnCount - 1)) / columnCount;

  async function startProject(source) {
    const asset = await choosePhoto(source);
    if (asset) launchNewProject(asset);
  }

  function deleteProject() {
    setProjectIdToDelete(null);
    runTask('delete', () => store.deleteProject(projectIdToDelete));
  }

  return (
    <Page isCovered={projectIdToDelete !== null}>
      <FlatList
        key={columnCount}
        data={projectIds}
        numColumns={columnCount}
        initialNumToRender={4}
        windowSize={5}
        keyExtractor={(projectId) => projectId}
        renderItem={({ item: projectId }) => (
          <ProjectCard
            projectId={projectId}
            size={cardSize}
            onOpen={() => launchProject(projectId)}
            onDelete={() => setProjectIdToDelete(projectId)}
          />
        )}
        ListHeaderComponent={
          <HomeHeader hasProjects={projectIds.length > 0} onChooseSource={startProject} />
        }
        ListEmptyComponent={EmptyProjects}
        columnWrapperStyle={styles.row}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
      />
      <ConfirmDialog
        visible={projectIdToDelete !== null}
        title={t('home.deleteTitle')}
        message={t('home.deleteMessage')}
        confirmLabel={t('home.delete')}
        onConfirm={deleteProject}
        onCancel={() => setProjectIdToDelete(null)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GRID_GAP, padding: GUTTER },
  row: { gap: GRID_GAP },
});
