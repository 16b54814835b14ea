import {create} from 'zustand';

/** Carries the address between the signed-out screens, outside their URLs. */
export const useTypedEmail = create<{email: string}>(() => ({email: ''}));
