import {render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {createHttpApi} from '../../../src/services/httpApi';

jest.mock('../../../src/services/httpApi', () => ({
  createHttpApi: jest.fn(() => ({call: () => new Promise(() => {})})),
}));

test("the release entry point opens on Sign-in, with the build's server", async () => {
  jest.useFakeTimers();
  const health = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response());
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  await import('../../../index');

  const [name, getRoot] = register.mock.lastCall;
  const Root = getRoot();
  render(<Root apiUrl="https://turnout.test" hasMap={false} />);

  expect(name).toBe('Turnout');
  expect(await screen.findAllByText(/^sign ?in$/i)).not.toEqual([]);
  expect(health.mock.lastCall[0]).toBe('https://turnout.test/health');
  expect(createHttpApi).toHaveBeenCalledWith(
    expect.objectContaining({serverUrl: 'https://turnout.test'}),
  );
});
