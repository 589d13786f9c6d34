// A round button that shows only an icon.

import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles.js';
import { useTheme } from '../../hooks/useTheme.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

export default function IconButton({ icon, ...touchableProps }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Touchable {...touchableProps}>
      <View style={styles.circle}>
        <Icon name={icon} color={colors.text} size={18} />
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }) => ({
  circle: {
    width: 36,
    height: 36,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.panel,
  },
});
