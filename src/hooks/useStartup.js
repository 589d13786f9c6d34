import { Alexandria_400Regular } from '@expo-google-fonts/alexandria/400Regular';
import { Alexandria_600SemiBold } from '@expo-google-fonts/alexandria/600SemiBold';
import { Alexandria_700Bold } from '@expo-google-fonts/alexandria/700Bold';
import { useFonts } from '@expo-google-fonts/alexandria/useFonts';
import Ionicons from '@expo/vector-icons/Ionicons';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useFeedback } from '../context/FeedbackContext.js';
import { useProjects } from '../context/ProjectsContext.js';
import { useServices } from '../context/ServicesContext.js';
import { warnOnFailure } from '../utils/warnOnFailure.js';

const FONT_FILES = {
  Alexandria_400Regular,
  Alexandria_600SemiBold,
  Alexandria_700Bold,
  ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

/**
 * Loads the fonts and the project index behind the splash screen, then deletes the files that
 * earlier runs left. Returns true when the first screen can render.
 */
export function useStartup() {
  const services = useServices();
  const { reportCrash } = useFeedback();
  const { store } = useProjects();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [isIndexLoaded, setIsIndexLoaded] = useState(false);
  const isReady = areFontsLoaded && isIndexLoaded;

  useEffect(() => {
    store.loadIndex().then(() => setIsIndexLoaded(true), reportCrash);
  }, [store, reportCrash]);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    warnOnFailure('delete old export files', services.exports.deleteExportFiles);
    warnOnFailure('sweep orphan files', store.sweepOrphans);
  }, [isReady, services, store]);

  if (fontError) throw fontError;
  return isReady;
}
