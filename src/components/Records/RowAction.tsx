import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Button } from '../UI/Button';
import { IconButton, type IconButtonProps } from '../UI/IconButton';

type RowActionProps = Pick<IconButtonProps, 'icon' | 'accessibilityLabel' | 'onPress'> & { label: string };

/** A row's one-tap action. With large text it shows `icon` instead of `label`, to leave room for the title. */
export function RowAction({ label, icon, accessibilityLabel, onPress }: RowActionProps) {
  const buttonProps = { accessibilityLabel, onPress: useDoubleTapGuard(onPress) };
  return useIsLargeText() ? (
    <IconButton {...buttonProps} icon={icon} />
  ) : (
    <Button {...buttonProps} label={label} variant="muted" size="small" />
  );
}
