import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../types/icon-name';
import { IconButton } from './Button';
import { RowGroup } from './Card';
import { Row } from './Layout';
import { ListRow } from './ListRow';
import { useSheet } from './Sheet';

/** Puts `title` and `children` into the screen's native header. It renders nothing in place. */
export function HeaderActions({ title, children }: { title?: string; children?: ReactNode }) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      ...(title !== undefined && { title }),
      headerRight: children ? () => <Row gap="none">{children}</Row> : undefined,
    });
  }, [navigation, title, children]);
  return null;
}

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

/** Returns a function that shows `actions` in a sheet, and runs the chosen one once it has closed. */
export function useActionMenu() {
  const openSheet = useSheet();
  return async function openActionMenu(title: string, actions: MenuAction[]): Promise<void> {
    const chosenAction = await openSheet<MenuAction>({ title }, (close) => (
      <RowGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'accent'}
            onPress={() => close(action)}
          />
        ))}
      </RowGroup>
    ));
    chosenAction?.onPress();
  };
}

/** The header's "more" button. A false entry is an action that the user does not have. */
export function MenuButton({
  actions,
  isLoading,
}: {
  actions: (MenuAction | false)[];
  isLoading?: boolean;
}) {
  const { t } = useTranslation();
  const openActionMenu = useActionMenu();
  const availableActions = actions.filter((action) => action !== false);
  if (availableActions.length === 0) return null;
  const label = t('common.moreActions');
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={label}
      isLoading={isLoading}
      onPress={() => openActionMenu(label, availableActions)}
    />
  );
}
