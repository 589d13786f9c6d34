// A progress bar for Auto.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useObservable } from '../../hooks/useObservable.js';
import { useStyles } from '../../hooks/useStyles.js';
import AppText from '../common/AppText.js';

export default function AutoProgress({ cutout }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const percent = Math.round(useObservable(cutout.state, 'autoProgress') * 100);
  const label = t('editor.autoProgress');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <AppText variant="chip" isCompact>
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  container: { flex: 1, gap: 8 },
  track: { height: 4, borderRadius: 2, backgroundColor: colors.strongLine },
  fill: { height: 4, borderRadius: 2, backgroundColor: colors.accent },
});
