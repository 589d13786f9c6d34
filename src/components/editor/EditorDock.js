// The Editor's toolbar: a fixed-height row of options, the tools, and the actions.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GUTTER } from '../../constants/theme.js';
import { useObservable } from '../../hooks/useObservable.js';
import { useStyles } from '../../hooks/useStyles.js';
import Dock from '../common/Dock.js';
import ToolTile from '../common/ToolTile.js';
import ActionButton from './ActionButton.js';
import AutoHint from './AutoHint.js';
import AutoProgress from './AutoProgress.js';
import ToolOptions from './ToolOptions.js';

const TOOLS = [
  { id: 'erase', icon: 'eraser' },
  { id: 'fill', icon: 'brush-outline' },
  { id: 'magicTap', icon: 'color-wand-outline' },
  { id: 'magicBrush', icon: 'magic-brush' },
];

export default function EditorDock({ cutout, tools, onOpenOverlay }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const canUndo = useObservable(cutout.state, 'canUndo');
  const canRedo = useObservable(cutout.state, 'canRedo');
  const isPristine = useObservable(cutout.state, 'isPristine');
  const { isAutoRunning } = tools;

  const actions = [
    { id: 'settings', icon: 'settings-outline', onPress: () => onOpenOverlay('settings') },
    {
      id: 'undo',
      icon: 'arrow-undo-outline',
      disabled: !canUndo || isAutoRunning,
      onPress: tools.undoStep,
    },
    {
      id: 'redo',
      icon: 'arrow-redo-outline',
      disabled: !canRedo || isAutoRunning,
      onPress: tools.redoStep,
    },
    {
      id: 'reset',
      icon: 'refresh-outline',
      disabled: isPristine,
      onPress: () => onOpenOverlay('reset'),
    },
    { id: 'adjust', icon: 'options-outline', onPress: () => onOpenOverlay('adjust') },
  ];

  function renderOptions() {
    if (isAutoRunning) return <AutoProgress cutout={cutout} />;
    if (tools.offersAuto && isPristine)
      return <AutoHint onAccept={tools.runAuto} onDismiss={tools.dismissAutoOffer} />;
    return (
      <ToolOptions
        cutout={cutout}
        tool={tools.tool}
        everywhere={tools.everywhere}
        onToggleEverywhere={tools.toggleEverywhere}
      />
    );
  }

  return (
    <Dock style={styles.dock}>
      <View style={styles.options}>{renderOptions()}</View>
      <View style={styles.tools}>
        {TOOLS.map(({ id, icon }) => (
          <ToolTile
            key={id}
            label={t(`editor.${id}`)}
            icon={icon}
            isSelected={id === tools.tool}
            onPress={() => tools.selectTool(id)}
          />
        ))}
        <ToolTile
          label={t('editor.auto')}
          icon="sparkles-outline"
          variant="highlighted"
          disabled={isAutoRunning}
          onPress={tools.runAuto}
        />
      </View>
      <View style={styles.actions}>
        {actions.map(({ id, ...actionProps }) => (
          <ActionButton key={id} label={t(`editor.${id}`)} {...actionProps} />
        ))}
      </View>
    </Dock>
  );
}

const createStyles = ({ colors }) => ({
  dock: { gap: 0, padding: 0, paddingBottom: 4 },
  options: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    height: 58,
    marginTop: 4,
    paddingHorizontal: GUTTER,
  },
  tools: { flexDirection: 'row', paddingHorizontal: 4, paddingBottom: 8 },
  actions: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    paddingTop: 4,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});
