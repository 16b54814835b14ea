import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook} from '@testing-library/react-native';
import {useMapView} from '../../../src/hooks/useMapView';

test('there is no map while it cannot be fetched, and one once it can', async () => {
  jest.useFakeTimers();
  const MapView = () => null;
  const map = {
    load: jest
      .fn()
      .mockRejectedValueOnce(new Error('offline'))
      .mockResolvedValue(MapView),
  };
  const client = new QueryClient();
  const {result} = renderHook(() => useMapView(map), {
    wrapper: props => <QueryClientProvider client={client} {...props} />,
  });
  expect(result.current).toEqual({MapView: null, isLoading: true});

  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(result.current).toEqual({MapView: null, isLoading: false});

  await act(() => jest.advanceTimersByTimeAsync(5_000));
  expect(result.current).toEqual({MapView, isLoading: false});
});
