import type { ThemeSetting } from '@/lib/settings/settings';

export interface NativeAppearance {
  /** Themes the views that the system draws: pickers, menus, share sheets and scroll indicators. */
  setTheme(theme: ThemeSetting): void;
}
