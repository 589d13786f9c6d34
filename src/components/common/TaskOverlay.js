// Blocks input while a task runs. The spinner is native, so it turns while JavaScript is busy.

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, BackHandler, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '../../constants/theme.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useObservable } from '../../hooks/useObservable.js';
import { useStyles } from '../../hooks/useStyles.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from './AppText.js';

/** Starts slowly, so that a short task ends before the card is noticeable. */
const FADE_IN = {
  animationName: { from: { opacity: 0 } },
  animationDuration: TRANSITION_DURATION_MS,
  animationTimingFunction: 'ease-in',
};

export default function TaskOverlay() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const taskName = useObservable(useFeedback().state, 'taskName');

  useEffect(() => {
    if (!taskName) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [taskName]);

  if (!taskName) return null;
  const label = t(`tasks.${taskName}.progress`);
  return (
    <View accessibilityViewIsModal onStartShouldSetResponder={() => true} style={styles.overlay}>
      <Animated.View style={[styles.card, FADE_IN]}>
        <ActivityIndicator aria-label={label} size="large" color={colors.accentLettering} />
        <AppText variant="label" isCompact>
          {label}
        </AppText>
      </Animated.View>
    </View>
  );
}

const createStyles = ({ colors, shadows }) => ({
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  card: {
    alignItems: 'center',
    gap: 12,
    padding: 24,
    borderRadius: 20,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
});
