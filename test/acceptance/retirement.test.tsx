import { screen } from '@testing-library/react-native';

import { fillField, pressButton, renderApp, waitUntilTextIsGone } from '../renderApp';

test.each([
  ['10000', '$391,147'],
  ['20000', '$435,796'],
])(
  'acceptance 6: forecasts a balance of %s with 500 a month at 6%% from 40 to 65 as %s',
  async (balance, expectedForecast) => {
    await renderApp({ path: 'area/money?section=retirement' });
    await pressButton('Make a plan');
    await fillField('Saved so far', balance);
    await fillField('Each month', '500');
    await fillField('Yearly return', '6');
    await fillField('Age today', '40');
    await fillField('Retire at', '65');
    await pressButton('Save');
    await waitUntilTextIsGone('Retirement plan');
    expect(await screen.findByText(expectedForecast)).toBeOnTheScreen();
  },
);
