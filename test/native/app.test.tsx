import Bugsnag from '@bugsnag/expo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import 'expo-router/testing-library';
import { Text } from 'react-native';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { SETTINGS } from './support/settings';

let App;

beforeAll(() => {
  jest.spyOn(console, 'debug').mockImplementation();
  jest.spyOn(Bugsnag, 'notify').mockImplementation();
  Object.assign(process.env, SETTINGS);
  jest.requireActual('../../index');
  App = registerRootComponent.mock.lastCall[0];
});

test('the production entry boots to the Link screen without an error or a request', async () => {
  render(<App />);
  expect(await screen.findByRole('button', { name: 'Link this phone' }, { timeout: 120_000 })).toBeOnTheScreen();
  expect(Bugsnag.notify).not.toHaveBeenCalled();
  expect(fetch).not.toHaveBeenCalled();
});

describe('a screen that throws while rendering', () => {
  const error = new Error('Render failed');
  const Content = jest.fn();

  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    Content.mockImplementation(() => {
      throw error;
    });
    render(
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>,
    );
  });

  test('is reported to Bugsnag', () => {
    expect(Bugsnag.notify.mock.calls).toEqual([[error]]);
  });

  test('recovers on Retry', () => {
    Content.mockImplementation(() => <Text>Recovered</Text>);
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
