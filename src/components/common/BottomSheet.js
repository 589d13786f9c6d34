// A modal sheet that slides up from the bottom. Its content scrolls if it is too tall.

import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Modal, Portal } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, GUTTER, TRANSITION_DURATION_MS } from '../../constants/theme.js';
import { useStyles } from '../../hooks/useStyles.js';
import AppText from './AppText.js';

/** Dragging the header down by this many points closes the sheet. */
const DISMISS_DISTANCE = 40;
const NO_SCRIM_THEME = { colors: { backdrop: 'transparent' } };
const OFFSCREEN = { transform: [{ translateY: 320 }] };
const SLIDE = {
  animationDuration: TRANSITION_DURATION_MS,
  animationTimingFunction: 'ease-out',
  animationFillMode: 'both',
};
const SLIDE_IN = { ...SLIDE, animationName: { from: OFFSCREEN } };
const SLIDE_OUT = { ...SLIDE, animationName: { to: OFFSCREEN } };

export default function BottomSheet({
  visible,
  title,
  leftAction,
  rightAction,
  hasScrim = true,
  maxHeightFraction = 0.88,
  onDismiss,
  onLayout,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const maxHeight = useSafeAreaFrame().height * maxHeightFraction;
  const styles = useStyles(createStyles);
  const swipeDown = Gesture.Pan().activeOffsetY(DISMISS_DISTANCE).runOnJS(true).onStart(onDismiss);
  return (
    <Portal>
      <Modal
        visible={visible}
        dismissable={hasScrim}
        dismissableBackButton
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        theme={hasScrim ? undefined : NO_SCRIM_THEME}
        style={styles.modal}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          onLayout={onLayout}
          style={[styles.sheet, { maxHeight }, visible ? SLIDE_IN : SLIDE_OUT]}
        >
          <GestureDetector gesture={swipeDown}>
            <View collapsable={false}>
              <View style={styles.grabber} />
              <View style={styles.header}>
                <View style={styles.leftAction}>{leftAction}</View>
                <AppText variant="title" role="heading" isCompact>
                  {title}
                </AppText>
                <View style={styles.rightAction}>{rightAction}</View>
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 8 }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </Modal>
    </Portal>
  );
}

const createStyles = ({ colors, shadows }) => ({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.raised,
    boxShadow: shadows.dock,
  },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: colors.strongLine,
  },
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GUTTER,
    paddingBottom: 8,
  },
  leftAction: { flex: 1, alignItems: 'flex-start' },
  rightAction: { flex: 1, alignItems: 'flex-end' },
  content: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER },
});
