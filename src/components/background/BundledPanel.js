// The Bundled tab: a strip of the backgrounds that ship with the app.

import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';
import { BUNDLED_BACKGROUNDS } from '../../constants/bundledBackgrounds.js';
import { GUTTER } from '../../constants/theme.js';
import { useStyles } from '../../hooks/useStyles.js';
import AppText from '../common/AppText.js';
import Touchable from '../common/Touchable.js';

const ITEM_WIDTH = 76;

export default function BundledPanel({ selectedId, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const scrollView = useRef(null);

  function scrollToSelection() {
    const index = BUNDLED_BACKGROUNDS.findIndex(({ id }) => id === selectedId);
    scrollView.current?.scrollTo({ x: Math.max(0, (index - 1.5) * ITEM_WIDTH), animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToSelection}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {BUNDLED_BACKGROUNDS.map(({ id, title, thumbAssetModule }) => (
        <Touchable
          key={id}
          label={t(title)}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
          style={styles.item}
        >
          <View style={[styles.ring, id === selectedId && styles.selected]}>
            <Image source={thumbAssetModule} style={styles.thumbnail} />
          </View>
          <AppText
            variant="tile"
            color={id === selectedId ? 'text' : 'secondaryText'}
            isCompact
            numberOfLines={1}
          >
            {t(title)}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const createStyles = ({ colors }) => ({
  strip: { flexGrow: 0, marginHorizontal: -GUTTER },
  content: { paddingHorizontal: GUTTER - 6 },
  item: { width: ITEM_WIDTH, gap: 2 },
  ring: { padding: 2, borderRadius: 16, borderWidth: 2.5, borderColor: 'transparent' },
  selected: { borderColor: colors.accent },
  thumbnail: { width: 64, height: 64, borderRadius: 12, borderWidth: 1, borderColor: colors.line },
});
