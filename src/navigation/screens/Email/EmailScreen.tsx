import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useUnreadMail } from '../../../components/Email/useUnreadMail';
import { Card } from '../../../components/UI/Card';
import { Figure } from '../../../components/UI/Figure';
import { IconTile } from '../../../components/UI/IconTile';
import { Notice } from '../../../components/UI/Notice';
import { Page, PageScroll } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import type { UnreadMail } from '../../../domain/areas/email/types';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useNow } from '../../../hooks/useNow';

function UnreadSummary({ count, countedAt }: UnreadMail) {
  const { t, formatter } = useEnvironment();
  const age = formatter.formatAge(new Date(countedAt), useNow());
  return (
    <>
      <Card style={styles.summary}>
        <Figure
          size="hero"
          label={t('email.unreadTitle')}
          value={formatter.formatNumber(count)}
          detail={t('email.counted', { age })}
        />
        <IconTile area="email" icon={count > 0 ? 'mail-unread-outline' : 'mail-open-outline'} size={56} />
      </Card>
      <RowGroup>
        <Row icon="lock-closed-outline" title={t('email.privacyTitle')} subtitle={t('email.privacy')} />
      </RowGroup>
    </>
  );
}

export function EmailScreen() {
  const { t } = useEnvironment();
  const navigation = useNavigation();
  const query = useUnreadMail();
  return (
    <Page title={t('areas.email')}>
      <QueryContent query={query} variant="cards">
        {(mail) => (
          <PageScroll onRefresh={() => query.refetch()}>
            {mail ? (
              <UnreadSummary {...mail} />
            ) : (
              <Notice
                area="email"
                title={t('permissionStates.unavailable')}
                message={t('email.unavailable', { action: t('voice.actions.setUnreadMailCount') })}
                action={{ label: t('email.hide'), onPress: () => navigation.navigate('AreaSettings') }}
              />
            )}
          </PageScroll>
        )}
      </QueryContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
