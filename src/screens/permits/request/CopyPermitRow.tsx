import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCachedPermitListQuery } from '../../../api/permits';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useOptionPicker } from '../../../components/OptionPicker';
import { PERMIT_TYPE_ICONS } from '../../../features/permits/permit-type-icons';

/** Reopens the form as a copy of one of the latest permits. It renders nothing when there is none. */
export function CopyPermitRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickOption } = useOptionPicker();
  const permits = useCachedPermitListQuery().data?.pages.flatMap((page) => page.items) ?? [];
  if (permits.length === 0) return null;

  async function pickSourcePermit() {
    const options = permits.map(({ id, title, number, location, type }) => ({
      value: id,
      label: title,
      description: `${number} · ${location}`,
      icon: PERMIT_TYPE_ICONS[type],
    }));
    const sourcePermitId = await pickOption(t('permits.request.copy'), options);
    if (sourcePermitId) navigation.dispatch(StackActions.replace('PermitForm', { sourcePermitId }));
  }

  return (
    <RowGroup>
      <ListRow
        icon="copy"
        title={t('permits.request.copy')}
        subtitle={t('permits.request.copyHint')}
        onPress={pickSourcePermit}
      />
    </RowGroup>
  );
}
