// A labelled on/off setting. The whole row is the control.

import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '../../constants/theme.js';
import { useStyles } from '../../hooks/useStyles.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

const THUMB_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: TRANSITION_DURATION_MS / 2,
};

export default function SwitchRow({ label, detail, value, isCompact, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={detail}
      isSelected={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="label" isCompact={isCompact}>
          {label}
        </AppText>
        <AppText variant="caption" color="secondaryText" isCompact={isCompact}>
          {detail}
        </AppText>
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, value && styles.thumbOn, THUMB_TRANSITION]} />
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }) => ({
  row: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1 },
  track: { width: 48, padding: 4, borderRadius: 14, backgroundColor: colors.strongLine },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: 10,
    backgroundColor: colors.secondaryText,
    transform: [{ translateX: 0 }],
  },
  thumbOn: { backgroundColor: colors.onAccent, transform: [{ translateX: 20 }] },
});
