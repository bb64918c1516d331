import { Typography, type TypographyProps } from '../components/UI/Typography';
import { fontFamilies } from '../theme/measurements';
import { tvTextStyles } from '../theme/tv';

interface TvTextProps extends Omit<TypographyProps, 'variant'> {
  variant?: keyof typeof tvTextStyles;
}

export function TvText({ variant = 'body', weight, style, ...props }: TvTextProps) {
  return (
    <Typography
      {...props}
      style={[tvTextStyles[variant], weight && { fontFamily: fontFamilies[weight] }, style]}
    />
  );
}
