import { Text } from 'react-native';

import { splitByMatches } from '../../domain/search/highlight';
import { fontFamilies } from '../../theme/measurements';
import { createStyleHook } from '../../theme/theme';
import { Typography, type TypographyProps } from '../UI/Typography';

export interface HighlightedTextProps extends Omit<TypographyProps, 'children'> {
  text: string;
  terms: readonly string[];
}

export function HighlightedText({ text, terms, ...props }: HighlightedTextProps) {
  const styles = useStyles();
  return (
    <Typography {...props}>
      {splitByMatches(text, terms).map((segment, index) => (
        <Text key={index} style={segment.isMatch && styles.match}>
          {segment.text}
        </Text>
      ))}
    </Typography>
  );
}

const useStyles = createStyleHook((palette) => ({
  match: { fontFamily: fontFamilies.semibold, color: palette.text, backgroundColor: palette.warningFill },
}));
