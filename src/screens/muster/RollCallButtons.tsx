import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MusterEntry } from '../../api/generated/lanyard.schemas';
import type { RollCall } from '../../api/muster';
import { Button } from '../../components/Button';
import { useActionMenu } from '../../components/HeaderActions';
import { Row } from '../../components/Layout';
import { useOptionPicker } from '../../components/OptionPicker';
import { useGetUserName, useUserOptions } from '../../features/users/use-user-options';
import { useMusterReports } from './muster-outbox';

interface RollCallButtonsProps {
  muster: RollCall;
  entries: MusterEntry[];
  isAllClear: boolean;
}

export function RollCallButtons({ muster, entries, isAllClear }: RollCallButtonsProps) {
  const { id } = muster;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openActionMenu = useActionMenu();
  const { pickOption } = useOptionPicker();
  const { recordCheckIn } = useMusterReports(id);
  const userOptions = useUserOptions(muster.siteId);
  const getUserName = useGetUserName();

  async function addUnlistedUser() {
    const listedIds = new Set(entries.map((entry) => entry.personId));
    const personId = await pickOption(
      t('muster.add.user'),
      userOptions.filter(({ value }) => !listedIds.has(value)),
    );
    if (!personId) return;
    const person = { personId, displayName: getUserName(personId) };
    await openActionMenu(person.displayName, [
      {
        icon: 'checkmark',
        label: t('muster.checkIn.safe.label'),
        description: t('muster.checkIn.safe.hint'),
        onPress: () => recordCheckIn(person, 'safe'),
      },
      {
        icon: 'alert',
        label: t('muster.checkIn.missing.label'),
        description: t('muster.checkIn.missing.hint'),
        isDestructive: true,
        onPress: () => recordCheckIn(person, 'missing'),
      },
    ]);
  }

  const chooseAddition = () =>
    openActionMenu(t('muster.add.title'), [
      {
        icon: 'person-add',
        label: t('muster.add.visitor'),
        description: t('muster.add.visitorHint'),
        onPress: () => navigation.navigate('MusterVisitorForm', { id }),
      },
      {
        icon: 'id-card',
        label: t('muster.add.user'),
        description: t('muster.add.userHint'),
        onPress: addUnlistedUser,
      },
    ]);

  return (
    <Row>
      <Button
        flex={1}
        variant="secondary"
        icon="person-add"
        label={t('common.add')}
        accessibilityLabel={t('muster.add.title')}
        onPress={chooseAddition}
      />
      <Button
        flex={1}
        variant={isAllClear ? 'primary' : 'secondary'}
        label={t('muster.end.title')}
        onPress={() => navigation.navigate('MusterEnd', { id })}
      />
    </Row>
  );
}
