import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { setTripItemDone, type TripItem } from '../../domain/areas/travel/commands';
import { useCommit } from '../../hooks/useCommit';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { CheckCircle } from '../UI/CheckCircle';
import { memoByValue } from '../UI/memoByValue';
import { Row } from '../UI/Row';
import { SwipeActions } from '../UI/SwipeActions';

export const TripItemRow = memoByValue(function TripItemRow({ item }: { item: TripItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommit();
  const deleteRecord = useDeleteRecord();
  const setDone = (isDone: boolean) => commit(setTripItemDone(item.id, isDone));
  return (
    <SwipeActions
      onComplete={item.isDone ? undefined : () => setDone(true)}
      onDelete={() => deleteRecord(item, { message: t('travel.itemDeleted') })}
    >
      <Row
        title={item.text}
        titleTone={item.isDone ? 'secondaryText' : undefined}
        leadingControl={
          <CheckCircle accessibilityLabel={item.text} isChecked={item.isDone} onChange={setDone} />
        }
        onPress={() => navigation.navigate('TripItemForm', { id: item.id })}
      />
    </SwipeActions>
  );
});
