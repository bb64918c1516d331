import { getSampleId } from '../../dev/sample/sampleContext';
import { clickButton, defineScreenshots } from './defineScreenshots';
import { createRecord, LONG_NAME } from './longNames';

const deliveryId = getSampleId('delivery', 'shoes');

defineScreenshots('deliveries', {
  list: { path: 'area/deliveries' },
  empty: { path: 'area/deliveries', scenario: 'empty' },
  detail: { path: `record/delivery/${deliveryId}` },
  form: { path: `form/delivery?id=${deliveryId}` },
  formError: { path: 'form/delivery', prepare: (page, t) => clickButton(page, t('common.save')) },
  longNames: {
    path: 'area/deliveries',
    scenario: 'empty',
    prepare: createRecord('deliveries.add', {
      'deliveries.label': LONG_NAME,
      'deliveries.carrier': LONG_NAME,
    }),
  },
  lateDetail: { path: `record/delivery/${getSampleId('delivery', 'lamp')}` },
});
