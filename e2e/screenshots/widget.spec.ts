import { defineScreenshots } from './defineScreenshots';

const path = 'settings/widget';
const selectSize = (size) => (page, t) => page.getByRole('tab', { name: t(`widget.sizes.${size}`) }).click();

defineScreenshots('widget', {
  small: { path, prepare: selectSize('small') },
  medium: { path },
  large: { path, prepare: selectSize('large') },
  empty: { path, scenario: 'empty' },
  liveTimersUnavailable: { path: 'area/timers', scenario: 'unsupported' },
});
