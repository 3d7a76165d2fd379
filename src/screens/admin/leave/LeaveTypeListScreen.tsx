import { useTranslation } from 'react-i18next';
import { useLeaveTypeListQuery } from '../../../api/leave-administration';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { QueryScreen } from '../../../features/queries/QueryScreen';
import type { ScreenProps } from '../../../types/routes';

export function LeaveTypeListScreen({ navigation }: ScreenProps<'LeaveTypeList'>) {
  const { t } = useTranslation();
  return (
    <QueryScreen
      query={useLeaveTypeListQuery()}
      renderFooter={() => (
        <Button
          icon="add"
          label={t('admin.leaveTypes.add')}
          onPress={() => navigation.navigate('LeaveTypeForm')}
        />
      )}
    >
      {({ items }) => (
        <>
          <Text color="secondary">{t('admin.leaveTypes.intro')}</Text>
          <RowGroup>
            {items.map(({ id, name, disabled }) => (
              <ListRow
                key={id}
                icon={disabled ? 'ban' : 'sunny'}
                tone={disabled ? 'neutral' : 'success'}
                title={name}
                subtitle={t(disabled ? 'admin.notInUse' : 'admin.leaveTypes.inUse')}
                onPress={() => navigation.navigate('LeaveTypeForm', { id })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </QueryScreen>
  );
}
