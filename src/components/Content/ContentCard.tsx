import { useNavigation } from '@react-navigation/native';

import { describePublishDate, isContentLate, loadContentCard } from '../../domain/areas/content/queries';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { AreaCard, NothingYet } from '../Areas/AreaCard';
import { CardHeadline } from '../Areas/CardHeadline';
import { QueryContent } from '../UI/QueryContent';

export function ContentCard() {
  const environment = useEnvironment();
  const { t, today } = environment;
  const navigation = useNavigation();
  const query = useDataQuery(['content', 'card'], loadContentCard);
  return (
    <AreaCard area="content">
      <QueryContent query={query} variant="inline">
        {(item) =>
          item ? (
            <CardHeadline
              title={item.title}
              caption={describePublishDate(environment, item) ?? t(`content.statuses.${item.status}`)}
              isOverdue={isContentLate(item, today)}
            />
          ) : (
            <NothingYet area="content" onAdd={() => navigation.navigate('ContentItemForm')} />
          )
        }
      </QueryContent>
    </AreaCard>
  );
}
