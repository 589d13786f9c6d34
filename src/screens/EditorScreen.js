// Masking: the canvas, the toolbar, and the sheets and dialogs that the toolbar opens.

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CanvasArea from '../components/canvas/CanvasArea.js';
import ConfirmDialog from '../components/common/ConfirmDialog.js';
import Header from '../components/common/Header.js';
import Page from '../components/common/Page.js';
import PillButton from '../components/common/PillButton.js';
import AdjustSheet from '../components/editor/AdjustSheet.js';
import EditorCanvas from '../components/editor/EditorCanvas.js';
import EditorDock from '../components/editor/EditorDock.js';
import SettingsSheet from '../components/editor/SettingsSheet.js';
import UnsavedEditsDialog from '../components/editor/UnsavedEditsDialog.js';
import ViewControls from '../components/editor/ViewControls.js';
import { useFeedback } from '../context/FeedbackContext.js';
import { useProjects } from '../context/ProjectsContext.js';
import { useEditorTools } from '../hooks/useEditorTools.js';
import { useLayoutSize } from '../hooks/useLayoutSize.js';
import { useObservable } from '../hooks/useObservable.js';
import { useStyles } from '../hooks/useStyles.js';
import { createObservable } from '../utils/observable.js';
import { FIT_CAMERA } from '../utils/viewport.js';

export default function EditorScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { runTask } = useFeedback();
  const { session } = useProjects();
  const cutout = useObservable(session.state, 'cutout');
  const tools = useEditorTools(session, cutout);
  const [camera] = useState(() => createObservable(FIT_CAMERA));
  const [backdrop, setBackdrop] = useState('checkerboard');
  /** The open sheet or dialog: 'settings', 'adjust', 'reset', 'recrop' or null. */
  const [overlay, setOverlay] = useState(null);
  const [adjustSheetSize, onAdjustSheetLayout] = useLayoutSize();
  const isAdjusting = overlay === 'adjust';

  useEffect(() => camera.set(FIT_CAMERA), [camera, cutout]);

  const closeOverlay = () => setOverlay(null);

  function openOverlay(name) {
    tools.releaseLastTap();
    if (name === 'adjust') camera.set(FIT_CAMERA);
    setOverlay(name);
  }

  function confirmReset() {
    closeOverlay();
    tools.resetMask();
  }

  function confirmRecrop() {
    closeOverlay();
    runTask('crop', async () => {
      await session.loadSourceOnce();
      navigation.navigate('Crop');
    });
  }

  function openBackground() {
    tools.releaseLastTap();
    cutout.finishEdits();
    navigation.navigate('Background');
  }

  return (
    <Page isCovered={overlay !== null}>
      <Header title={t('editor.title')} isBackDisabled={isAdjusting}>
        <PillButton
          variant="panel"
          label={t('editor.recrop')}
          disabled={isAdjusting}
          onPress={() => openOverlay('recrop')}
        />
        <PillButton
          label={t('common.next')}
          disabled={isAdjusting || tools.isAutoRunning}
          onPress={openBackground}
        />
      </Header>
      <CanvasArea
        label={t('editor.canvas')}
        hasMargin={isAdjusting}
        overlay={
          !isAdjusting && (
            <ViewControls camera={camera} backdrop={backdrop} onChangeBackdrop={setBackdrop} />
          )
        }
      >
        {(size) => (
          <EditorCanvas
            session={session}
            cutout={cutout}
            camera={camera}
            tool={tools.tool}
            everywhere={tools.everywhere}
            backdrop={backdrop}
            isLocked={overlay !== null}
            size={size}
          />
        )}
      </CanvasArea>
      {/* Growing to the Adjust sheet's height keeps the whole subject in view above it. */}
      <View style={[styles.dockArea, isAdjusting && { minHeight: adjustSheetSize?.height }]}>
        <EditorDock cutout={cutout} tools={tools} onOpenOverlay={openOverlay} />
      </View>

      <SettingsSheet visible={overlay === 'settings'} onClose={closeOverlay} />
      <AdjustSheet
        session={session}
        visible={isAdjusting}
        onLayout={onAdjustSheetLayout}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        visible={overlay === 'reset'}
        title={t('editor.resetTitle')}
        message={t('editor.resetMessage')}
        confirmLabel={t('editor.confirm')}
        onConfirm={confirmReset}
        onCancel={closeOverlay}
      />
      <ConfirmDialog
        visible={overlay === 'recrop'}
        title={t('editor.recropTitle')}
        message={t('editor.recropMessage')}
        confirmLabel={t('editor.confirm')}
        onConfirm={confirmRecrop}
        onCancel={closeOverlay}
      />
      <UnsavedEditsDialog session={session} />
    </Page>
  );
}

const createStyles = ({ colors }) => ({
  dockArea: { justifyContent: 'flex-end', backgroundColor: colors.canvas },
});
