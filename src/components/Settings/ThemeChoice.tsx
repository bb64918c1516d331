import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { THEME_PREFERENCES } from '../../domain/settings';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { cornerRadius, space } from '../../theme/measurements';
import { palettes, type ColorScheme } from '../../theme/palettes';
import { createStyleHook, usePalette } from '../../theme/theme';
import { Card } from '../UI/Card';
import { Icon } from '../UI/Icon';
import { RadioRows } from '../UI/RadioRows';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';

type ThemePreference = (typeof THEME_PREFERENCES)[number];

const THUMBNAIL_WIDTH = 68;
const THUMBNAIL_AREAS = ['calendar', 'health', 'money'] as const;

/** Today in miniature: a title and three cards. */
function SchemeThumbnail({ scheme }: { scheme: ColorScheme }) {
  const styles = useStyles();
  const palette = palettes[scheme];
  return (
    <View style={[styles.screen, { backgroundColor: palette.background }]}>
      <View style={[styles.title, { backgroundColor: palette.text }]} />
      {THUMBNAIL_AREAS.map((area) => (
        <View key={area} style={[styles.row, { backgroundColor: palette.muted }]}>
          <View style={[styles.dot, { backgroundColor: palette.areas[area] }]} />
          <View style={[styles.line, { backgroundColor: palette.control }]} />
        </View>
      ))}
    </View>
  );
}

function ThemeThumbnail({ theme }: { theme: ThemePreference }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <SchemeThumbnail scheme={theme === 'dark' ? 'dark' : 'light'} />
      {theme === 'system' && (
        <View style={styles.trailingHalf}>
          <SchemeThumbnail scheme="dark" />
        </View>
      )}
    </View>
  );
}

export interface ThemeChoiceProps {
  value: ThemePreference;
  onChange(theme: ThemePreference): void;
}

/** A picture of each theme. At a large text size their names do not fit side by side, so they become rows. */
export function ThemeChoice({ value, onChange }: ThemeChoiceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const accessibilityLabel = t('settings.theme.title');
  const getLabel = (theme: ThemePreference) => t(`settings.theme.options.${theme}`);
  if (useIsLargeText()) {
    return <RadioRows {...{ accessibilityLabel, value, getLabel, onChange }} options={THEME_PREFERENCES} />;
  }
  return (
    <Card role="radiogroup" aria-label={accessibilityLabel} style={styles.options}>
      {THEME_PREFERENCES.map((theme) => (
        <Touchable
          key={theme}
          role="radio"
          aria-label={getLabel(theme)}
          aria-checked={theme === value}
          onPress={() => onChange(theme)}
          style={styles.option}
        >
          <ThemeThumbnail theme={theme} />
          <Typography variant="label">{getLabel(theme)}</Typography>
          <Icon
            name={theme === value ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={theme === value ? palette.text : palette.control}
          />
        </Touchable>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  options: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingHorizontal: 0,
    paddingTop: space.xl,
  },
  option: { alignItems: 'center', gap: space.sm },
  frame: {
    overflow: 'hidden',
    borderRadius: cornerRadius.tile,
    borderWidth: 1,
    borderColor: palette.control,
  },
  trailingHalf: {
    position: 'absolute',
    right: 0,
    width: THUMBNAIL_WIDTH / 2,
    alignItems: 'flex-end',
    overflow: 'hidden',
  },
  screen: { width: THUMBNAIL_WIDTH, height: 120, gap: 6, padding: space.sm, paddingTop: space.lg },
  title: { width: 24, height: 7, marginBottom: 2, borderRadius: cornerRadius.full },
  row: { height: 22, flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: 6, borderRadius: 6 },
  dot: { width: 8, height: 8, borderRadius: cornerRadius.full },
  line: { flex: 1, height: 3, borderRadius: cornerRadius.full },
}));
