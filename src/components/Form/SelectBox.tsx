import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IconName } from '../../theme/icons';
import { MIN_ROW_HEIGHT, space } from '../../theme/measurements';
import { Icon } from '../UI/Icon';
import { IconButton } from '../UI/IconButton';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';
import { FieldBox, type FieldBoxProps } from './FieldFrame';

export interface SelectBoxProps extends FieldBoxProps {
  label: string;
  /** Null shows `placeholder`. */
  text: string | null;
  placeholder?: string;
  icon: IconName;
  onPress(): void;
  onClear?(): void;
}

/** A box that shows a chosen value and opens its picker. */
export function SelectBox({
  label,
  text,
  placeholder,
  icon,
  onPress,
  onClear,
  children,
  ...boxProps
}: SelectBoxProps) {
  const { t } = useTranslation();
  const displayedText = text ?? placeholder ?? t('common.none');
  const isClearable = text !== null && onClear !== undefined;
  return (
    <FieldBox {...boxProps}>
      <Touchable
        aria-label={`${label}: ${displayedText}`}
        aria-expanded={boxProps.isActive}
        onPress={onPress}
        style={styles.button}
      >
        <Typography tone={text === null ? 'secondaryText' : 'text'} style={styles.text}>
          {displayedText}
        </Typography>
        {!isClearable && <Icon name={icon} size={18} />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon="close-circle"
          variant="subtle"
          accessibilityLabel={t('form.clearField', { label })}
          onPress={onClear}
        />
      )}
      {children}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: MIN_ROW_HEIGHT - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
});
