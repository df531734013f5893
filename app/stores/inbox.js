import { create } from "zustand";

export const useUnreadCount = create(() => 0);
