import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/UI/Icon';
import { IconTile } from '../components/UI/IconTile';
import type { BoardRow } from '../domain/tv/loadBoard';
import { agendaIcons } from '../theme/icons';
import { usePalette } from '../theme/theme';
import { tvCornerRadius, tvSpace } from '../theme/tv';
import { joinDetails } from '../utils/text';
import { Focusable } from './Focusable';
import { TvText } from './TvText';

const MARKER_SIZE = 48;

interface BoardRowViewProps {
  row: BoardRow;
  /** Puts the marker above the text, for a narrow column. */
  isStacked?: boolean;
  onPress(): void;
  onBlur(): void;
}

function RowMarker({ row: { area, kind, completion, isDone } }: { row: BoardRow }) {
  const { primary, control } = usePalette();
  if (!completion) return <IconTile area={area} icon={kind && agendaIcons[kind]} size={MARKER_SIZE} />;
  return (
    <View style={styles.checkMark}>
      <Icon
        name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
        size={MARKER_SIZE}
        color={isDone ? primary : control}
      />
    </View>
  );
}

export function BoardRowView({ row, isStacked, onPress, onBlur }: BoardRowViewProps) {
  const { t } = useTranslation();
  const { title, subtitle, detail, completion, isDone = false, isOverdue } = row;
  return (
    <Focusable
      role={completion && 'checkbox'}
      aria-checked={completion && isDone}
      aria-label={completion && joinDetails(title, subtitle)}
      onPress={onPress}
      onBlur={onBlur}
      style={[styles.row, isStacked && styles.stackedRow]}
    >
      {(isFocused) => {
        const trailingText = isFocused && isDone ? t('common.undo') : detail;
        const isExpanded = isStacked || isFocused;
        return (
          <>
            <RowMarker row={row} />
            <View style={!isStacked && styles.text}>
              <TvText
                tone={isDone ? 'secondaryText' : 'text'}
                numberOfLines={isExpanded ? 4 : 1}
                style={isStacked && styles.stackedTitle}
              >
                {title}
              </TvText>
              {subtitle ? (
                <TvText
                  variant="caption"
                  tone={isOverdue && !isDone ? 'danger' : 'secondaryText'}
                  numberOfLines={isExpanded ? 3 : 1}
                >
                  {subtitle}
                </TvText>
              ) : null}
            </View>
            {trailingText ? (
              <TvText variant="caption" weight="semibold">
                {trailingText}
              </TvText>
            ) : null}
          </>
        );
      }}
    </Focusable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 82,
    flexDirection: 'row',
    alignItems: 'center',
    gap: tvSpace.md,
    paddingHorizontal: tvSpace.md,
    paddingVertical: 8,
    borderRadius: tvCornerRadius.row,
  },
  stackedRow: {
    flexDirection: 'column',
    alignItems: 'flex-start',
    gap: tvSpace.xs,
    paddingHorizontal: tvSpace.sm,
    paddingVertical: tvSpace.sm,
  },
  checkMark: { height: MARKER_SIZE, justifyContent: 'center' },
  text: { flex: 1 },
  stackedTitle: { fontSize: 26, lineHeight: 32 },
});
