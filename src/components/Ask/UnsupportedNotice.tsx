import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/measurements';
import { usePalette } from '../../theme/theme';
import { Icon } from '../UI/Icon';
import { Typography } from '../UI/Typography';

/** `isCompact` leaves out the explanation, to give the chat the room. */
export function UnsupportedNotice({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View accessible style={styles.notice}>
      <Icon name="information-circle-outline" size={18} color={palette.secondaryText} />
      <View style={styles.text}>
        <Typography variant="caption" weight="semibold">
          {t(isCompact ? 'ask.unsupportedShort' : 'ask.unsupportedTitle')}
        </Typography>
        {!isCompact && (
          <Typography variant="caption" tone="secondaryText">
            {t('ask.unsupportedMessage')}
          </Typography>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.sm - 1,
    paddingHorizontal: space.lg - 1,
    paddingVertical: space.xs,
  },
  text: { flex: 1 },
});
