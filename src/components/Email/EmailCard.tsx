import { StyleSheet, View } from 'react-native';

import type { UnreadMail } from '../../domain/areas/email/types';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useNow } from '../../hooks/useNow';
import { MIN_TOUCH_SIZE } from '../../theme/measurements';
import { joinDetails } from '../../utils/text';
import { AreaCard } from '../Areas/AreaCard';
import { Figure } from '../UI/Figure';
import { InlineNotice } from '../UI/InlineNotice';
import { QueryContent } from '../UI/QueryContent';
import { useUnreadMail } from './useUnreadMail';

function UnreadFigure({ count, countedAt }: UnreadMail) {
  const { t, formatter } = useEnvironment();
  const age = formatter.formatAge(new Date(countedAt), useNow());
  if (count === 0) return <Figure value={t('email.allRead')} detail={age} />;
  return (
    <Figure value={formatter.formatNumber(count)} detail={joinDetails(t('email.unread', { count }), age)} />
  );
}

export function EmailCard() {
  const { t } = useEnvironment();
  const query = useUnreadMail();
  return (
    <AreaCard area="email">
      <QueryContent query={query} variant="inline">
        {(mail) =>
          mail ? (
            <UnreadFigure {...mail} />
          ) : (
            <View style={styles.empty}>
              <InlineNotice message={t('common.nothingYet')} />
            </View>
          )
        }
      </QueryContent>
    </AreaCard>
  );
}

// As high as the Add button of the empty card beside it.
const styles = StyleSheet.create({ empty: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } });
