// The freehand crop, for a new project and for Re-crop.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import CanvasArea from '../components/canvas/CanvasArea.js';
import AppButton from '../components/common/AppButton.js';
import Dock from '../components/common/Dock.js';
import Header from '../components/common/Header.js';
import Page from '../components/common/Page.js';
import CropCanvas from '../components/crop/CropCanvas.js';
import CropHint from '../components/crop/CropHint.js';
import { useFeedback } from '../context/FeedbackContext.js';
import { useProjects } from '../context/ProjectsContext.js';
import { isLassoValid } from '../engine/lasso.js';
import { useObservable } from '../hooks/useObservable.js';
import { EMPTY_LASSO } from '../services/touch/lassoTouchHandler.js';
import { createObservable } from '../utils/observable.js';

export default function CropScreen({ navigation }) {
  const { t } = useTranslation();
  const { runTask } = useFeedback();
  const { session } = useProjects();
  const photo = session.state.get().source.bitmap;
  const [lasso] = useState(() => createObservable(EMPTY_LASSO));
  const isEmpty = useObservable(lasso, 'isEmpty');
  const isRejected = useObservable(lasso, 'isRejected');

  function finishCrop(cropPath) {
    runTask('crop', async () => {
      session.applyCrop(cropPath);
      await session.flush();
      // Returns to the Editor after Re-crop, and otherwise replaces this screen with it.
      navigation.popTo('Editor');
    });
  }

  function applyLasso() {
    const { path } = lasso.get();
    if (isLassoValid(path, photo)) finishCrop(path);
    else lasso.merge({ isRejected: true });
  }

  return (
    <Page>
      <Header title={t('crop.title')} />
      <CanvasArea
        label={t('crop.canvas')}
        overlay={(isEmpty || isRejected) && <CropHint isRejected={isRejected} />}
      >
        {(size) => <CropCanvas photo={photo} lasso={lasso} size={size} />}
      </CanvasArea>
      <Dock style={styles.buttons}>
        <AppButton label={t('crop.skip')} onPress={() => finishCrop(null)} style={styles.button} />
        <AppButton
          label={t('crop.redoPath')}
          disabled={isEmpty}
          onPress={() => lasso.set(EMPTY_LASSO)}
          style={styles.button}
        />
        <AppButton
          label={t('crop.apply')}
          variant="primary"
          onPress={applyLasso}
          style={styles.button}
        />
      </Dock>
    </Page>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  button: { flexGrow: 1 },
});
