// A project in Home's grid: its result on a checkerboard, and the date of the last edit.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProjectSummary } from '../../hooks/useProjectSummary.js';
import { useStyles } from '../../hooks/useStyles.js';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';
import ProjectThumbnail from './ProjectThumbnail.js';

const DATE_FORMAT = { year: 'numeric', month: 'short', day: 'numeric' };

export default function ProjectCard({ projectId, size, onOpen, onDelete }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { project, thumbnailUri, isDamaged } = useProjectSummary(projectId);
  const date = project && new Date(project.updatedAt).toLocaleDateString(undefined, DATE_FORMAT);
  const placeholder = t(isDamaged ? 'home.damaged' : 'home.loadingProject');

  return (
    <Touchable
      testID="project-card"
      label={date ? t('home.project', { date }) : placeholder}
      accessibilityHint={t('home.projectHint')}
      accessibilityActions={[{ name: 'delete', label: t('home.delete') }]}
      onAccessibilityAction={onDelete}
      onPress={onOpen}
      onLongPress={onDelete}
      style={[styles.card, { width: size }]}
    >
      <View style={[styles.thumbnail, { height: size }]}>
        {project && <ProjectThumbnail project={project} uri={thumbnailUri} size={size} />}
        {isDamaged && <Icon name="alert-circle-outline" color={colors.secondaryText} size={32} />}
        <View style={styles.border} />
      </View>
      <AppText variant="caption" color="secondaryText" style={styles.caption}>
        {date ?? placeholder}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors, shadows }) => ({
  card: { alignItems: 'stretch', justifyContent: 'flex-start', gap: 6 },
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 12,
    backgroundColor: colors.panel,
    boxShadow: shadows.card,
  },
  border: {
    position: 'absolute',
    inset: 0,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.line,
  },
  caption: { paddingHorizontal: 2 },
});
