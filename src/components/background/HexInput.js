// A text field for a color code. Valid text applies at once, and invalid text changes nothing.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, TEXT_STYLES } from '../../constants/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useStyles } from '../../hooks/useStyles.js';
import { useTheme } from '../../hooks/useTheme.js';
import { isHexColorPrefix, parseHexColor } from '../../utils/color.js';
import AppText from '../common/AppText.js';

export default function HexInput({ color, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [storedDraft, setDraft] = useState(null);
  // Choosing a color with another control discards the typed text.
  const draft = storedDraft?.appliedColor === color ? storedDraft : null;
  const errorMessage = draft?.hasError ? t('background.hexError') : null;
  useAnnouncement(errorMessage);

  function changeText(text) {
    // Three digits may be the start of six, so they apply without becoming the fallback.
    const isIncomplete = isHexColorPrefix(text);
    const previousFallback = draft?.fallbackColor ?? color;
    const typedColor = parseHexColor(text);
    const appliedColor = typedColor ?? previousFallback;
    setDraft({
      text,
      appliedColor,
      fallbackColor: isIncomplete ? previousFallback : appliedColor,
      hasError: !typedColor && !isIncomplete,
    });
    if (appliedColor !== color) onChange(appliedColor);
  }

  function finishEditing() {
    if (draft) setDraft(parseHexColor(draft.text) ? null : { ...draft, hasError: true });
  }

  return (
    <View style={styles.container}>
      <AppText variant="section" color="secondaryText" isCompact aria-hidden>
        {t('background.hex')}
      </AppText>
      <TextInput
        testID="hex-input"
        aria-label={t('background.hex')}
        value={draft?.text ?? color}
        onChangeText={changeText}
        onBlur={finishEditing}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        selectTextOnFocus
        selectionColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={[styles.input, errorMessage && styles.invalid]}
      />
      {errorMessage && (
        <AppText variant="tile" color="danger" role="alert" isCompact>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  container: { width: 120, gap: 3 },
  input: {
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 0,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.strongLine,
    backgroundColor: colors.panel,
    color: colors.text,
    fontFamily: TEXT_STYLES.label.fontFamily,
    fontSize: TEXT_STYLES.label.fontSize,
  },
  invalid: { borderColor: colors.danger },
});
