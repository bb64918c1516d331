import { Typography } from '../UI/Typography';

export interface CardHeadlineProps {
  title: string;
  caption: string;
  isOverdue?: boolean;
}

/** One record on a half-width card. */
export function CardHeadline({ title, caption, isOverdue }: CardHeadlineProps) {
  return (
    <>
      <Typography weight="semibold" numberOfLines={2}>
        {title}
      </Typography>
      <Typography variant="caption" tone={isOverdue ? 'danger' : 'secondaryText'} numberOfLines={2}>
        {caption}
      </Typography>
    </>
  );
}
