import { render, screen, waitFor } from '@testing-library/react-native';

import { createTestRuntime } from '../../../test/createTestRuntime';
import { pressButton } from '../../../test/renderApp';
import { useDataQuery } from '../../hooks/useDataQuery';
import { RuntimeProvider } from '../Startup/RuntimeProvider';
import { LoadFailureScope } from './LoadFailureScope';
import { QueryContent } from './QueryContent';
import { Typography } from './Typography';

const startNoWork = () => () => undefined;

async function renderInScope(children) {
  const { runtime } = await createTestRuntime();
  await render(
    <RuntimeProvider runtime={runtime} startWork={startNoWork}>
      <LoadFailureScope>{children}</LoadFailureScope>
    </RuntimeProvider>,
  );
}

function failOnce(text) {
  return jest.fn().mockRejectedValueOnce(new Error('SQLITE_IOERR')).mockResolvedValue(text);
}

function RequiredText({ name, load }) {
  return (
    <QueryContent query={useDataQuery([name], load)} variant="inline">
      {(text) => <Typography>{text}</Typography>}
    </QueryContent>
  );
}

function OptionalText({ load, onRender }) {
  const query = useDataQuery(['optional'], load);
  onRender?.(query);
  return <Typography>{query.data}</Typography>;
}

test('two failed parts share one notice', async () => {
  await renderInScope(
    ['a', 'b'].map((name) => <RequiredText key={name} name={name} load={failOnce(name)} />),
  );
  await screen.findByText('Couldn’t load parts of this screen.');
  expect(screen.getAllByRole('button', { name: 'Retry' })).toHaveLength(1);
});

test('Retry also reloads optional content, which shows no error of its own', async () => {
  await renderInScope(
    <>
      <RequiredText name="bills" load={failOnce('Rent')} />
      <OptionalText load={failOnce('On this day')} />
    </>,
  );
  await pressButton('Retry');
  expect(await screen.findByText('On this day')).toBeOnTheScreen();
});

test('a query that fails before `isError` is first read renders again', async () => {
  const onRender = jest.fn();
  await renderInScope(<OptionalText load={failOnce('Rent')} onRender={onRender} />);
  await waitFor(() => expect(onRender).toHaveBeenCalledTimes(2));
});
