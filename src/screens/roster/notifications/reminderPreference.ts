import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const useReminderPreference = create(
  persist<{ isEnabled: boolean }>(() => ({ isEnabled: true }), {
    name: 'shiftmark.reminders.v1',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
