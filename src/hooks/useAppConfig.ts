import {useRead, type Read} from './api/useRead';

export function useAppConfig(): Read<'getConfig'> {
  return useRead('getConfig', {});
}
