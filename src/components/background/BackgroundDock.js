// The five background tabs and the selected tab's panel. Selecting a tab applies its last choice.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GUTTER } from '../../constants/theme.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useObservable } from '../../hooks/useObservable.js';
import { usePhotoPicker } from '../../hooks/usePhotoPicker.js';
import { useStyles } from '../../hooks/useStyles.js';
import Dock from '../common/Dock.js';
import InfoRow from '../common/InfoRow.js';
import ToolTile from '../common/ToolTile.js';
import BundledPanel from './BundledPanel.js';
import ColorPanel from './ColorPanel.js';
import PhotoPanel from './PhotoPanel.js';
import PlacementRow from './PlacementRow.js';

const TAB_ICONS = {
  none: 'ban-outline',
  color: 'color-palette-outline',
  bundled: 'albums-outline',
  gallery: 'images-outline',
  camera: 'camera-outline',
};

export default function BackgroundDock({ session, hasImage }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { runTask } = useFeedback();
  const choosePhoto = usePhotoPicker(session.projectId);
  const { kind } = useObservable(session.state, 'background');
  const lastBundledId = useObservable(session.state, 'lastBundledId');
  const lastPhoto = useObservable(session.state, 'lastPhoto');
  const [lastPhotoTab, setLastPhotoTab] = useState(lastPhoto ? 'gallery' : null);
  const [tab, setTab] = useState(kind === 'image' ? lastPhotoTab : kind);

  function selectBundled(bundledId) {
    runTask('background', () => session.setBundledBackground(bundledId));
  }

  async function selectPhoto(source) {
    const asset = await choosePhoto(source);
    if (!asset) return;
    runTask('import', async () => {
      await session.importBackgroundPhoto(asset);
      setLastPhotoTab(source);
    });
  }

  function restorePhoto() {
    runTask('background', () => session.setBackgroundPhoto(lastPhoto));
  }

  function selectTab(nextTab) {
    setTab(nextTab);
    if (nextTab === kind) return;
    if (nextTab === 'none') session.clearBackground();
    else if (nextTab === 'color') session.setBackgroundColor(session.state.get().lastColor);
    else if (nextTab === 'bundled') selectBundled(lastBundledId);
    else if (nextTab === lastPhotoTab && kind !== 'image') restorePhoto();
    else selectPhoto(nextTab);
  }

  function renderPanel() {
    if (tab === 'none')
      return (
        <InfoRow
          icon="cut-outline"
          title={t('background.noneTitle')}
          detail={t('background.noneDetail')}
        />
      );
    if (tab === 'color') return <ColorPanel session={session} />;
    if (tab === 'bundled')
      return <BundledPanel selectedId={lastBundledId} onSelect={selectBundled} />;
    return <PhotoPanel source={tab} icon={TAB_ICONS[tab]} onPick={() => selectPhoto(tab)} />;
  }

  return (
    <Dock style={styles.dock}>
      {hasImage && <PlacementRow session={session} />}
      {renderPanel()}
      <View role="tablist" style={styles.tabs}>
        {Object.entries(TAB_ICONS).map(([id, icon]) => (
          <ToolTile
            key={id}
            role="tab"
            label={t(`background.${id}`)}
            icon={icon}
            isSelected={id === tab}
            onPress={() => selectTab(id)}
          />
        ))}
      </View>
    </Dock>
  );
}

const createStyles = ({ colors }) => ({
  dock: { gap: 8, paddingBottom: 8 },
  tabs: {
    flexDirection: 'row',
    marginTop: 4,
    marginHorizontal: -GUTTER,
    paddingTop: 10,
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});
