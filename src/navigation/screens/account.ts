import { ChangePasswordScreen } from '../../screens/auth/ChangePasswordScreen';
import { UnsentItemsScreen } from '../../screens/outbox/UnsentItemsScreen';
import { DevicesScreen } from '../../screens/profile/DevicesScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import type { AccountRoutes } from '../../types/routes';
import type { ScreenMap } from '../screen-map';

export const accountScreens: ScreenMap<AccountRoutes> = {
  Profile: { component: ProfileScreen, titleKey: 'modules.profile' },
  ChangePassword: { component: ChangePasswordScreen, titleKey: 'auth.changePassword' },
  Devices: { component: DevicesScreen, titleKey: 'auth.devices' },
  UnsentItems: { component: UnsentItemsScreen, titleKey: 'outbox.title' },
};
