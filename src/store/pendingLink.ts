import {createStoredStore} from './deviceStorage';

/** The in-app path of a link that waits for its reader to be signed in. */
export const usePendingLink = createStoredStore<{path: string | null}>(
  'pendingLink',
  {path: null},
);

export function setPendingLink(path: string | null): void {
  usePendingLink.setState({path});
}
