// The bar at the top of a screen: Back, the title, and `children` as actions on the right.
// As in the platforms' own bars, the title keeps its size when system text is enlarged.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, HEADER_HEIGHT } from '../../constants/theme.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

export default function Header({ title, isBackDisabled = false, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        disabled={isBackDisabled}
        onPress={() => navigation.goBack()}
      />
      <AppText
        variant="title"
        role="heading"
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    height: HEADER_HEIGHT,
    paddingLeft: GUTTER - 4,
    paddingRight: GUTTER,
  },
  title: { flex: 1 },
});
