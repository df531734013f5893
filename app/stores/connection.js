import { create } from "zustand";

export const useConnection = create(() => ({ hasNetwork: true, reachesServer: true }));

export const isOnline = ({ hasNetwork, reachesServer } = useConnection.getState()) =>
  hasNetwork && reachesServer;

export const useIsOnline = () => useConnection(isOnline);
