import { create } from 'zustand';

/** `isRequested` is true from sign-up until the form for the first entity has opened. */
export const useSetupStore = create(() => ({ isRequested: false }));
