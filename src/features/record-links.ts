import { StackActions, useNavigation } from '@react-navigation/native';
import type { RecordType } from '../api/generated/lanyard.schemas';
import { appModules, recordLinks } from '../modules';
import type { IconName } from '../types/icon-name';

export const DEEP_LINK_PREFIX = 'lanyard://';

export function getRecordIcon(recordType: RecordType): IconName {
  return appModules[recordLinks[recordType].module].icon;
}

/** The deep link of a record, without its prefix. */
export function getRecordPath(recordType: RecordType, id: string): string {
  const { module, route, segment } = recordLinks[recordType];
  return [appModules[module].path, segment, route && id].filter(Boolean).join('/');
}

export function createOpenRecordAction(recordType: RecordType, id: string) {
  const { module, route } = recordLinks[recordType];
  return route ? StackActions.push(route, { id }) : StackActions.push(appModules[module].route);
}

export function useOpenRecord() {
  const navigation = useNavigation();
  return (recordType: RecordType, id: string) =>
    navigation.dispatch(createOpenRecordAction(recordType, id));
}
