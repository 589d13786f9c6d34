// Chooses what goes behind the subject, and places the subject on an image.

import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import BackgroundDock from '../components/background/BackgroundDock.js';
import PlacementSurface from '../components/background/PlacementSurface.js';
import CanvasArea from '../components/canvas/CanvasArea.js';
import ScenePreview from '../components/canvas/ScenePreview.js';
import Header from '../components/common/Header.js';
import Page from '../components/common/Page.js';
import PillButton from '../components/common/PillButton.js';
import { useProjects } from '../context/ProjectsContext.js';
import { useObservable } from '../hooks/useObservable.js';

export default function BackgroundScreen({ navigation }) {
  const { t } = useTranslation();
  const { session } = useProjects();
  const hasImage = useObservable(session.state, 'backgroundImage') !== null;

  function openExport() {
    Keyboard.dismiss();
    navigation.navigate('Export');
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Page>
        <Header title={t('background.title')}>
          <PillButton label={t('common.next')} onPress={openExport} />
        </Header>
        <CanvasArea label={t('background.canvas')} hasMargin>
          {(size) => (
            <>
              <ScenePreview session={session} size={size} />
              {hasImage && <PlacementSurface session={session} size={size} />}
            </>
          )}
        </CanvasArea>
        <BackgroundDock session={session} hasImage={hasImage} />
      </Page>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
