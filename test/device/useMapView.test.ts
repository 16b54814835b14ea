import {act, renderHook} from '@testing-library/react-native';
import {useMapView} from '../../src/device/useMapView';

test('there is no map while it cannot be fetched, and one once it can', async () => {
  jest.useFakeTimers();
  const MapView = () => null;
  const map = {
    load: jest
      .fn()
      .mockRejectedValueOnce(new Error('offline'))
      .mockResolvedValue(MapView),
  };
  const {result} = renderHook(() => useMapView(map));
  expect(result.current).toEqual({MapView: null, isLoading: true});

  await act(() => jest.advanceTimersByTimeAsync(0));
  expect(result.current).toEqual({MapView: null, isLoading: false});

  await act(() => jest.advanceTimersByTimeAsync(5_000));
  expect(result.current).toEqual({MapView, isLoading: false});
});
