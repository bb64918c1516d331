import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { cornerRadius, MIN_TOUCH_SIZE, space } from '../../theme/measurements';
import { createStyleHook, usePalette } from '../../theme/theme';
import { Icon } from '../UI/Icon';
import { Inline } from '../UI/Stack';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';

const OpenChipContext = createContext<[label: string | null, setLabel: (label: string | null) => void]>([
  null,
  () => undefined,
]);

export interface DetailChipGroupProps {
  /** The label of the chip whose editor is open. */
  openLabel: string | null;
  onChangeOpenLabel(label: string | null): void;
  children: ReactNode;
}

/** A wrapping row of `DetailChip`s, of which one at a time shows its editor. */
export function DetailChipGroup({ openLabel, onChangeOpenLabel, children }: DetailChipGroupProps) {
  return (
    <OpenChipContext value={[openLabel, onChangeOpenLabel]}>
      <Inline>{children}</Inline>
    </OpenChipContext>
  );
}

export interface DetailChipProps {
  /** The name of the field. It is unique in its group, and is shown while the field is empty. */
  label: string;
  icon: IconName;
  text: string | null;
  onOpen?(): void;
  onRemove?(): void;
  renderEditor(close: () => void): ReactNode;
}

/** One value read from the text. A tap opens its editor on a line of its own. */
export function DetailChip({ label, icon, text, onOpen, onRemove, renderEditor }: DetailChipProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const [openLabel, setOpenLabel] = useContext(OpenChipContext);
  const isOpen = openLabel === label;
  const isRemovable = Boolean(text && onRemove);
  const tone = text ? 'info' : 'secondaryText';
  const closeEditor = () => setOpenLabel(null);

  function toggleEditor() {
    if (!isOpen) onOpen?.();
    setOpenLabel(isOpen ? null : label);
  }

  function removeValue() {
    closeEditor();
    onRemove?.();
  }

  return (
    <>
      <View style={styles.chip}>
        <View style={[styles.pill, text ? styles.filled : styles.empty, isOpen && styles.open]} />
        <Touchable
          aria-label={`${label}: ${text || t('common.none')}`}
          aria-expanded={isOpen}
          onPress={toggleEditor}
          style={[styles.value, isRemovable && styles.removableValue]}
        >
          <Icon name={icon} size={15} color={palette[tone]} />
          <Typography variant="label" tone={tone} numberOfLines={1} style={styles.text}>
            {text || label}
          </Typography>
        </Touchable>
        {isRemovable && (
          <Touchable aria-label={t('form.clearField', { label })} onPress={removeValue} style={styles.remove}>
            <Icon name="close" size={15} color={palette.info} />
          </Touchable>
        )}
      </View>
      {isOpen && <View style={styles.editor}>{renderEditor(closeEditor)}</View>}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  chip: { flexDirection: 'row', minHeight: MIN_TOUCH_SIZE, maxWidth: '100%' },
  pill: {
    position: 'absolute',
    top: space.xs,
    bottom: space.xs,
    left: 0,
    right: 0,
    borderRadius: cornerRadius.full,
    borderWidth: 1,
  },
  filled: { backgroundColor: palette.infoFill, borderColor: palette.infoFill },
  empty: { borderColor: palette.control, borderStyle: 'dashed' },
  open: { borderColor: palette.info },
  value: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6, padding: space.md },
  // The remove button's 44-point target overlaps the end of the label, so that the pill stays compact.
  removableValue: { paddingRight: 0, marginRight: -space.sm },
  text: { flexShrink: 1 },
  remove: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  editor: { width: '100%', paddingVertical: space.xs },
}));
