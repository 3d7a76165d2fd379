import type { SettingsRoutes } from '../../types/routes/settings';
import type { ScreenMap } from '../screen-map';

export const settingsScreens: Partial<ScreenMap<SettingsRoutes>> = {};
