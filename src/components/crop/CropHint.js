// A translucent label on the photo that says how to trace, or that the path was too small.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, PHOTO_COLORS } from '../../constants/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';

export default function CropHint({ isRejected }) {
  const { t } = useTranslation();
  const text = t(isRejected ? 'crop.tooSmall' : 'crop.hint');
  useAnnouncement(isRejected ? text : null);
  return (
    <View style={styles.layer}>
      <View
        role={isRejected ? 'alert' : undefined}
        style={[styles.pill, isRejected && styles.alert]}
      >
        <Icon
          name={isRejected ? 'alert-circle-outline' : 'lasso'}
          color={PHOTO_COLORS.white}
          size={16}
        />
        <AppText variant="chip" isCompact style={styles.text}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: 20,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: 18,
    backgroundColor: PHOTO_COLORS.overlay,
  },
  alert: { backgroundColor: PHOTO_COLORS.alert },
  text: { flexShrink: 1, color: PHOTO_COLORS.white },
});
