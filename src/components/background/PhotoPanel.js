// The Gallery and Camera tabs. `onRestore` is set if an earlier photo can be brought back.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppButton from '../common/AppButton.js';
import PermissionCard from '../common/PermissionCard.js';

export default function PhotoPanel({ source, icon, onPick, onRestore }) {
  const { t } = useTranslation();
  return (
    <View style={styles.panel}>
      <PermissionCard />
      <AppButton label={t(`background.${source}Pick`)} icon={icon} onPress={onPick} />
      {onRestore && (
        <AppButton
          label={t('background.previousPhoto')}
          icon="arrow-undo-outline"
          onPress={onRestore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 10 },
});
