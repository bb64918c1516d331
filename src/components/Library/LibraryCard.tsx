import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { loadLibraryCard } from '../../domain/areas/library/queries';
import { useDataQuery } from '../../hooks/useDataQuery';
import { joinDetails } from '../../utils/text';
import { AreaCard, NothingYet } from '../Areas/AreaCard';
import { CardHeadline } from '../Areas/CardHeadline';
import { QueryContent } from '../UI/QueryContent';

export function LibraryCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useDataQuery(['library', 'card'], loadLibraryCard);
  return (
    <AreaCard area="library">
      <QueryContent query={query} variant="inline">
        {(item) =>
          item ? (
            <CardHeadline
              title={item.title}
              caption={joinDetails(t(`library.statuses.${item.status}`), item.creator)}
            />
          ) : (
            <NothingYet area="library" onAdd={() => navigation.navigate('LibraryItemForm')} />
          )
        }
      </QueryContent>
    </AreaCard>
  );
}
