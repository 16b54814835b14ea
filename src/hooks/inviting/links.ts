import {inPassing, useRead, type Read} from '../api/useRead';
import {useWrite, type Write} from '../api/useWrite';

export function useLinkStatus(id: string): Read<'getLink'> {
  // It may have been replaced on another device.
  return useRead('getLink', {params: {id}}, {staleTime: 0});
}

export function useCreateLink(
  id: string,
  {replace} = {replace: false},
): Write<'createLink'> {
  return useWrite('createLink', () => ({params: {id}, body: {replace}}), {
    refreshes: ['getLink'],
  });
}

export function useTurnOffLink(id: string): Write<'turnOffLink'> {
  return useWrite('turnOffLink', () => ({params: {id}}), {
    refreshes: ['getLink'],
  });
}

export function useLinkPreview(code: string): Read<'previewLink'> {
  return useRead('previewLink', {params: {code}}, inPassing);
}

export function useOpenLink(): Write<'openLink', {code: string}> {
  return useWrite('openLink', params => ({params}));
}
