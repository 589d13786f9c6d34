// The selected tool's options, or one line that explains the tool.

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useObservable } from '../../hooks/useObservable.js';
import AppText from '../common/AppText.js';
import Chip from './Chip.js';
import LastTapSlider from './LastTapSlider.js';

export default function ToolOptions({ cutout, tool, everywhere, onToggleEverywhere }) {
  const { t } = useTranslation();
  const lastTapIntensity = useObservable(cutout.state, 'lastTapIntensity');
  const isMagicTap = tool === 'magicTap';
  return (
    <>
      {lastTapIntensity === null ? (
        <AppText
          variant="caption"
          color="secondaryText"
          isCompact
          style={[styles.hint, !isMagicTap && styles.centered]}
        >
          {t(isMagicTap && everywhere ? 'editor.everywhereHint' : `editor.${tool}Hint`)}
        </AppText>
      ) : (
        <LastTapSlider cutout={cutout} intensity={lastTapIntensity} />
      )}
      {isMagicTap && (
        <Chip label={t('editor.everywhere')} isSelected={everywhere} onPress={onToggleEverywhere} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1 },
  centered: { textAlign: 'center' },
});
