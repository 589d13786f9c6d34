// The buttons that float on the Editor canvas: the zoom readout and the backdrop switch.

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PHOTO_COLORS } from '../../constants/theme.js';
import { useSelector } from '../../hooks/useObservable.js';
import { FIT_CAMERA } from '../../utils/viewport.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';

const NEXT_BACKDROP = { checkerboard: 'black', black: 'white', white: 'checkerboard' };

export default function ViewControls({ camera, backdrop, onChangeBackdrop }) {
  const { t } = useTranslation();
  const zoom = useSelector(camera, (value) => Math.round(value.zoom * 10) / 10);
  return (
    <>
      <Touchable
        label={t('editor.zoomToFit', { zoom })}
        onPress={() => camera.set(FIT_CAMERA)}
        style={[styles.button, styles.zoom]}
      >
        <AppText variant="chip" isCompact style={styles.zoomText}>
          {t('editor.zoom', { zoom })}
        </AppText>
      </Touchable>
      <Touchable
        label={t(`editor.${backdrop}Backdrop`)}
        onPress={() => onChangeBackdrop(NEXT_BACKDROP[backdrop])}
        style={[styles.button, styles.backdrop]}
      >
        <Icon name="contrast-outline" color={PHOTO_COLORS.white} size={18} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  // On Android, gestures pass through any part of a button that has no background.
  button: {
    position: 'absolute',
    bottom: 12,
    borderRadius: 22,
    backgroundColor: PHOTO_COLORS.overlay,
  },
  zoom: { left: 12 },
  backdrop: { right: 12 },
  zoomText: { paddingHorizontal: 10, color: PHOTO_COLORS.white },
});
