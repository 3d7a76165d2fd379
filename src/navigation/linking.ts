import type { LinkingOptions } from '@react-navigation/native';
import { RecordType } from '../api/generated/lanyard.schemas';
import { DEEP_LINK_PREFIX, getRecordPath } from '../features/record-links';
import { appModules, recordLinks } from '../modules';
import type { StackRoutes } from '../types/routes';

const modulePaths = Object.values(appModules).map(({ route, path }) => [route, path]);

const recordPaths = Object.values(RecordType).flatMap((recordType) => {
  const { route } = recordLinks[recordType];
  return route ? [[route, getRecordPath(recordType, ':id')]] : [];
});

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [DEEP_LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Modules: 'modules', Assistant: 'assistant' } },
      ...Object.fromEntries([...modulePaths, ...recordPaths]),
    },
  },
};
