import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const SignedIn = createContext(null);

/** The open account: see offline/account.js. */
export const useAccount = () => useContext(SignedIn).account;

/** The signed-in person. */
export const useUser = () => useContext(SignedIn).user;

/** The API as the signed-in account. */
export const useApi = () => useAccount().api;

export const useAccountState = (select) => useStore(useAccount().state, select);
