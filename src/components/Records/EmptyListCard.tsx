import { Card } from '../UI/Card';
import { InlineNotice } from '../UI/InlineNotice';

/** Stands in for a list or chart that has no data yet, on a screen that has other content. */
export function EmptyListCard({ message }: { message: string }) {
  return (
    <Card variant="muted">
      <InlineNotice message={message} />
    </Card>
  );
}
