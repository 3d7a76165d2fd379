import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { Profile } from '../api/generated/lanyard.schemas';
import type { AccessRule } from '../modules';
import type { ScreenProps, StackRoutes } from '../types/routes';

interface ScreenDefinition<Name extends keyof StackRoutes> {
  component: ComponentType<ScreenProps<Name>>;
  titleKey: ParseKeys;
  /** A module's entry screen takes its rule from the module registry instead. */
  access?: AccessRule;
  /** Fetches ahead what the screen needs offline. It runs at start and then every 15 minutes. */
  prefetch?: (user: Profile) => Promise<unknown>;
}

export type ScreenMap<Routes> = {
  [Name in keyof Routes & keyof StackRoutes]: ScreenDefinition<Name>;
};
