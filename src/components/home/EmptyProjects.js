// What Home shows in place of the project grid before the first project.

import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../common/AppText.js';

const LIGHT_ILLUSTRATION = require('../../../assets/empty-state-light.png');
const DARK_ILLUSTRATION = require('../../../assets/empty-state-dark.png');

export default function EmptyProjects() {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  return (
    <View style={styles.container}>
      <Image
        aria-hidden
        source={isDark ? DARK_ILLUSTRATION : LIGHT_ILLUSTRATION}
        style={styles.illustration}
      />
      <AppText variant="headline" style={styles.text}>
        {t('home.empty')}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {t('home.emptyDetail')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingBottom: 16,
  },
  illustration: { width: 220, height: 180, marginBottom: 8 },
  text: { maxWidth: 260, textAlign: 'center' },
});
