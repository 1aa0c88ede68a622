import { useMutation } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { logError } from '@/lib/logError';
import { loadSettings, saveSettings } from '@/lib/settings/repository';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/settings';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface SettingsContextValue {
  settings: Settings;
  /** Applies `changes` at once and stores them. */
  updateSettings: (changes: Partial<Settings>) => void;
}

const SettingsContext = createContext<SettingsContextValue | null>(null);

/** Renders nothing until the settings are read, so that no frame has the wrong theme. */
export function SettingsProvider({ children }: PropsWithChildren): ReactNode {
  const { database } = useServices();
  const [settings, setSettings] = useState<Settings | null>(null);
  const { mutate: storeChanges } = useMutation({
    mutationFn: (changes: Partial<Settings>) => saveSettings(database, changes),
  });

  useEffect(() => {
    loadSettings(database).then(setSettings, (error: unknown) => {
      // The prayer book and the calendar work without the database.
      logError('Loading the settings', error);
      setSettings(DEFAULT_SETTINGS);
    });
  }, [database]);

  const value = useMemo(
    () =>
      settings && {
        settings,
        updateSettings(changes: Partial<Settings>) {
          setSettings((current) => current && { ...current, ...changes });
          storeChanges(changes);
        },
      },
    [settings, storeChanges],
  );

  return value && <SettingsContext value={value}>{children}</SettingsContext>;
}

export function useSettings(): SettingsContextValue {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}
