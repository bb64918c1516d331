import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { cornerRadius, fontFamilies, space, textStyles } from '../../theme/measurements';
import { createStyleHook, useActiveScheme, usePalette } from '../../theme/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 200;

export interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onFocus'> {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const scheme = useActiveScheme();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" />
      <TextInput
        {...props}
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        maxLength={MAX_QUERY_LENGTH}
        placeholderTextColor={palette.secondaryText}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="subtle"
          accessibilityLabel={t('common.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    borderRadius: cornerRadius.full,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontSize: textStyles.body.fontSize,
    fontFamily: fontFamilies.regular,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
