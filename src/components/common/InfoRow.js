// An icon tile beside a title and an explanation.

import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';
import IconTile from './IconTile.js';

export default function InfoRow({ icon, title, detail, children }) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <AppText variant="label" isCompact>
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText" isCompact>
          {detail}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1, alignItems: 'flex-start', justifyContent: 'center', gap: 2 },
});
