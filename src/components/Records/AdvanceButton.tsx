import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { Button, type ButtonProps } from '../UI/Button';

/** Moves a record one step on and then offers the next step, which a double tap must not take as well. */
export function AdvanceButton({
  onPress,
  ...buttonProps
}: Pick<ButtonProps, 'label' | 'icon' | 'variant' | 'onPress'>) {
  return <Button {...buttonProps} onPress={useDoubleTapGuard(onPress)} />;
}
