import { useTranslation } from 'react-i18next';

import { IconButton } from '../UI/IconButton';

export function AddButton({ label, onPress }: { label: string; onPress(): void }) {
  return <IconButton icon="add" accessibilityLabel={label} onPress={onPress} />;
}

export function EditButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return <IconButton icon="pencil" accessibilityLabel={t('common.edit')} onPress={onPress} />;
}
