// Replaces the app after an unexpected error. It saves the open project and offers a restart.

import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppButton from '../components/common/AppButton.js';
import AppText from '../components/common/AppText.js';
import IconTile from '../components/common/IconTile.js';
import Page from '../components/common/Page.js';
import { useFeedback } from '../context/FeedbackContext.js';
import { useProjects } from '../context/ProjectsContext.js';

export default function RecoveryScreen() {
  const { t } = useTranslation();
  const { clearCrash } = useFeedback();
  const { session } = useProjects();
  const [saveStatus, setSaveStatus] = useState(session ? 'saving' : 'saved');

  useEffect(() => {
    // The error may have happened during startup.
    SplashScreen.hide();
    session?.flush().then((isSaved) => setSaveStatus(isSaved ? 'saved' : 'unsaved'));
  }, [session]);

  return (
    <Page>
      <View role="alert" style={styles.content}>
        <IconTile icon="bandage-outline" />
        <AppText variant="headline" role="heading" style={styles.text}>
          {t('recovery.title')}
        </AppText>
        <AppText color="secondaryText" style={styles.text}>
          {t(`recovery.${saveStatus}`)}
        </AppText>
        <AppButton
          variant="primary"
          isLarge
          label={t('recovery.restart')}
          disabled={saveStatus === 'saving'}
          onPress={clearCrash}
          style={styles.button}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 360,
    gap: 12,
    padding: 24,
  },
  text: { textAlign: 'center' },
  button: { alignSelf: 'stretch', marginTop: 12 },
});
