// The buttons that float on the Editor canvas: the zoom readout and the backdrop switch.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PHOTO_COLORS } from '../../constants/theme.js';
import { useObservable } from '../../hooks/useObservable.js';
import { FIT_CAMERA } from '../../utils/viewport.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';

const NEXT_BACKDROP = { checkerboard: 'black', black: 'white', white: 'checkerboard' };

export default function ViewControls({ camera, backdrop, onChangeBackdrop }) {
  const { t } = useTranslation();
  const zoom = Math.round(useObservable(camera, 'zoom') * 10) / 10;
  return (
    <>
      <Touchable
        label={t('editor.zoomToFit', { zoom })}
        onPress={() => camera.set(FIT_CAMERA)}
        style={styles.zoom}
      >
        <View style={styles.pill}>
          <AppText variant="chip" isCompact style={styles.zoomText}>
            {t('editor.zoom', { zoom })}
          </AppText>
        </View>
      </Touchable>
      <Touchable
        label={t(`editor.${backdrop}Backdrop`)}
        onPress={() => onChangeBackdrop(NEXT_BACKDROP[backdrop])}
        style={styles.backdrop}
      >
        <View style={styles.pill}>
          <Icon name="contrast-outline" color={PHOTO_COLORS.white} size={18} />
        </View>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  zoom: { position: 'absolute', left: 10, bottom: 8 },
  backdrop: { position: 'absolute', right: 10, bottom: 8 },
  pill: {
    minWidth: 34,
    height: 34,
    borderRadius: 17,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: PHOTO_COLORS.overlay,
  },
  zoomText: { paddingHorizontal: 10, color: PHOTO_COLORS.white },
});
