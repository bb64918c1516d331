import { Card } from '../UI/Card';
import { Typography } from '../UI/Typography';

/** A record's free text on its detail screen. */
export function NotesCard({ text }: { text: string }) {
  if (text.trim() === '') return null;
  return (
    <Card variant="muted">
      <Typography selectable>{text}</Typography>
    </Card>
  );
}
