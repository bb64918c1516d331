import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/UI/Notice';
import { Page } from '../../../components/UI/Page';

/** For a link or a citation whose target has been deleted or never existed. */
export function MissingPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page>
      <Notice
        icon="help-circle-outline"
        title={t('record.missingTitle')}
        message={t('record.missingMessage')}
        action={{ label: t('record.openTrash'), onPress: () => navigation.navigate('Trash') }}
      />
    </Page>
  );
}
