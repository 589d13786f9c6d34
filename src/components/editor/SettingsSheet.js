// The editor settings, with the brush previewed at its true size.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BRUSH_SIZE_RANGE, INTENSITY_RANGE } from '../../constants/limits.js';
import { useSettings } from '../../context/SettingsContext.js';
import { useObservable } from '../../hooks/useObservable.js';
import { useStyles } from '../../hooks/useStyles.js';
import BottomSheet from '../common/BottomSheet.js';
import IconButton from '../common/IconButton.js';
import SliderRow from '../common/SliderRow.js';
import SwitchRow from '../common/SwitchRow.js';

const SWITCH_SETTINGS = ['offsetOn', 'smartEdges'];

export default function SettingsSheet({ visible, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { state, updateSettings } = useSettings();
  const settings = useObservable(state);

  return (
    <BottomSheet
      visible={visible}
      title={t('editor.settings')}
      leftAction={
        <IconButton icon="close" label={t('common.close')} onPress={onClose} style={styles.close} />
      }
      onDismiss={onClose}
    >
      <View style={styles.preview}>
        <View style={[styles.brush, { width: settings.brushSize, height: settings.brushSize }]} />
      </View>
      <SliderRow
        label={t('settings.brushSize')}
        value={settings.brushSize}
        valueText={t('common.pixels', { value: settings.brushSize })}
        range={BRUSH_SIZE_RANGE}
        onChange={(brushSize) => updateSettings({ brushSize })}
      />
      <SliderRow
        label={t('settings.intensity')}
        value={settings.intensity}
        range={INTENSITY_RANGE}
        onChange={(intensity) => updateSettings({ intensity })}
      />
      <View style={styles.switches}>
        {SWITCH_SETTINGS.map((name) => (
          <SwitchRow
            key={name}
            label={t(`settings.${name}`)}
            detail={t(`settings.${name}Detail`)}
            value={settings[name]}
            onChange={(value) => updateSettings({ [name]: value })}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const createStyles = ({ colors }) => ({
  close: { marginLeft: -4 },
  preview: {
    height: BRUSH_SIZE_RANGE.max + 12,
    marginBottom: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: colors.panel,
  },
  brush: { borderRadius: BRUSH_SIZE_RANGE.max, backgroundColor: colors.accent },
  switches: { gap: 10, paddingBottom: 10 },
});
