// Offers Auto after a freehand crop.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';

export default function AutoHint({ onAccept, onDismiss }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.banner}>
      <Touchable label={t('editor.autoAccept')} onPress={onAccept} style={styles.offer}>
        <Icon name="sparkles-outline" color={colors.accentLettering} size={16} />
        <AppText variant="chip" color="accentLettering" isCompact style={styles.text}>
          {t('editor.autoHint')}
        </AppText>
      </Touchable>
      <Touchable label={t('common.dismiss')} onPress={onDismiss}>
        <Icon name="close" color={colors.accentLettering} size={18} />
      </Touchable>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  banner: { flex: 1, flexDirection: 'row', borderRadius: 12, backgroundColor: colors.accentWash },
  offer: { flex: 1, flexDirection: 'row', gap: 8, paddingLeft: 12 },
  text: { flex: 1 },
});
