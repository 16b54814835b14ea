import AsyncStorage from '@react-native-async-storage/async-storage';
import {QueryClient} from '@tanstack/react-query';
import {persistQueryClientSave} from '@tanstack/react-query-persist-client';
import {persistenceFor} from '../../src/store/storedCache';

test('the stored cache stays within what Android can read back', async () => {
  const queryClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  const lengths = {getMe: 100, listClubs: 900_000, lastSeenMap: 1_200_000};
  for (const [name, length] of Object.entries(lengths)) {
    queryClient.setQueryData([name], 'x'.repeat(length));
  }

  await persistQueryClientSave({queryClient, ...persistenceFor(null)});

  const {clientState} = JSON.parse(await AsyncStorage.getItem('turnout.cache'));
  const names = clientState.queries.map(({queryKey}) => queryKey[0]);
  expect(names.sort()).toEqual(['getMe', 'listClubs']);
});
