// The top of Home: the brand, the Gallery and Camera buttons, and the title of the project grid.

import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import AppText from '../common/AppText.js';
import PermissionCard from '../common/PermissionCard.js';
import SourceButton from './SourceButton.js';

const SOURCES = [
  { id: 'gallery', icon: 'images-outline', isPrimary: true },
  { id: 'camera', icon: 'camera-outline', isPrimary: false },
];

export default function HomeHeader({ hasProjects, onChooseSource }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.brand}>
        <Image aria-hidden source={require('../../../assets/mark.png')} style={styles.mark} />
        <View>
          <AppText variant="display" role="heading" isCompact>
            {t('home.title')}
          </AppText>
          <AppText variant="caption" color="secondaryText" isCompact>
            {t('home.tagline')}
          </AppText>
        </View>
      </View>
      <View style={styles.sources}>
        {SOURCES.map(({ id, icon, isPrimary }) => (
          <SourceButton
            key={id}
            label={t(`home.${id}`)}
            detail={t(`home.${id}Detail`)}
            icon={icon}
            isPrimary={isPrimary}
            onPress={() => onChooseSource(id)}
          />
        ))}
      </View>
      <PermissionCard />
      {hasProjects && (
        <AppText variant="section" color="secondaryText" role="heading" style={styles.section}>
          {t('home.recent')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 18 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  mark: { width: 48, height: 48 },
  sources: { flexDirection: 'row', gap: 12 },
  section: { marginTop: 8 },
});
