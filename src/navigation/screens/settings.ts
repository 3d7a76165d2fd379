import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { SettingsRoutes } from '../../types/routes/settings';
import type { ScreenMap } from '../screen-map';

export const settingsScreens: ScreenMap<SettingsRoutes> = {
  Settings: { component: SettingsScreen, titleKey: 'modules.settings' },
};
