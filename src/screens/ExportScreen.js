// Previews the result, and saves or shares it.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CanvasArea from '../components/canvas/CanvasArea.js';
import ScenePreview from '../components/canvas/ScenePreview.js';
import AppButton from '../components/common/AppButton.js';
import AppText from '../components/common/AppText.js';
import Dock from '../components/common/Dock.js';
import Header from '../components/common/Header.js';
import Page from '../components/common/Page.js';
import PermissionCard from '../components/common/PermissionCard.js';
import PillButton from '../components/common/PillButton.js';
import SwitchRow from '../components/common/SwitchRow.js';
import FormatSegments from '../components/export/FormatSegments.js';
import { useProjects } from '../context/ProjectsContext.js';
import { useExportActions } from '../hooks/useExportActions.js';
import { getSceneSize } from '../render/scene.js';
import { getRectSize } from '../utils/size.js';

export default function ExportScreen({ navigation }) {
  const { t } = useTranslation();
  const { session } = useProjects();
  const { background, backgroundImage } = session.state.get();
  const isTransparent = background.kind === 'none';
  const [format, setFormat] = useState(backgroundImage ? 'jpeg' : 'png');
  const { trimRect, setTrimmed, savePicture, sharePicture } = useExportActions(
    session.exporter,
    format,
  );
  const exportSize = trimRect ? getRectSize(trimRect) : getSceneSize(session.getScene());

  return (
    <Page>
      <Header title={t('export.title')}>
        <PillButton
          variant="panel"
          icon="checkmark"
          label={t('common.done')}
          onPress={() => navigation.popToTop()}
        />
      </Header>
      <CanvasArea label={t('export.canvas')} hasMargin>
        {(size) => <ScenePreview session={session} size={size} rect={trimRect} />}
      </CanvasArea>
      <Dock>
        <PermissionCard />
        <View style={styles.row}>
          <FormatSegments
            formats={isTransparent ? ['png'] : ['png', 'jpeg']}
            selectedFormat={format}
            onSelect={setFormat}
          />
          <AppText variant="chip" color="secondaryText" isCompact style={styles.size}>
            {t('export.size', exportSize)}
          </AppText>
        </View>
        {isTransparent && (
          <SwitchRow
            label={t('export.trim')}
            detail={t('export.trimDetail')}
            value={trimRect !== null}
            isCompact
            onChange={setTrimmed}
          />
        )}
        <AppButton
          variant="primary"
          isLarge
          icon="download-outline"
          label={t('export.save')}
          onPress={savePicture}
        />
        <View style={styles.row}>
          <AppButton
            icon="share-outline"
            label={t('export.share')}
            onPress={sharePicture}
            style={isTransparent ? styles.narrowShare : styles.fill}
          />
          {isTransparent && (
            <AppText variant="tile" color="secondaryText" isCompact style={styles.fill}>
              {t('export.transparencyHint')}
            </AppText>
          )}
        </View>
      </Dock>
    </Page>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  size: { flex: 1, textAlign: 'right' },
  narrowShare: { minWidth: 112 },
  fill: { flex: 1 },
});
