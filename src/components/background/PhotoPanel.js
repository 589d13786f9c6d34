// The Gallery and Camera tabs.

import { useTranslation } from 'react-i18next';
import AppButton from '../common/AppButton.js';
import PermissionCard from '../common/PermissionCard.js';

export default function PhotoPanel({ source, icon, onPick }) {
  const { t } = useTranslation();
  return (
    <>
      <PermissionCard />
      <AppButton label={t(`background.${source}Pick`)} icon={icon} onPress={onPick} />
    </>
  );
}
