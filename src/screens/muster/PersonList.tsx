import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '../../components/Layout';
import { RecyclingList } from '../../components/RecyclingList';
import { ScreenFooter, useBottomInset, useRefreshControl } from '../../components/Screen';
import { SectionHeader } from '../../components/Section';
import { spacing } from '../../theme/theme';
import { createStyleHook } from '../../theme/theme-context';

interface PersonGroup<Person> {
  title: string;
  persons: Person[];
}

interface PersonListProps<Person> {
  groups: PersonGroup<Person>[];
  getId: (person: Person) => string;
  renderPerson: (person: Person) => ReactElement;
  header: ReactNode;
  emptyMessage: ReactNode;
  footer?: ReactNode;
  onRefresh: () => Promise<unknown>;
}

type ListItem<Person> =
  { type: 'heading'; group: PersonGroup<Person> } | { type: 'person'; person: Person };

/** A recycling list of everyone on a site, in groups. Empty groups are left out. */
export function PersonList<Person>({
  groups,
  getId,
  renderPerson,
  header,
  emptyMessage,
  footer,
  onRefresh,
}: PersonListProps<Person>) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const items = groups
    .filter((group) => group.persons.length > 0)
    .flatMap((group): ListItem<Person>[] => [
      { type: 'heading', group },
      ...group.persons.map((person) => ({ type: 'person' as const, person })),
    ]);

  return (
    <View style={styles.screen}>
      <RecyclingList
        data={items}
        getItemType={(item) => item.type}
        keyExtractor={(item) => (item.type === 'heading' ? item.group.title : getId(item.person))}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {item.type === 'heading' ? (
              <SectionHeader title={item.group.title} note={String(item.group.persons.length)} />
            ) : (
              renderPerson(item.person)
            )}
          </View>
        )}
        ListHeaderComponent={<Column style={styles.header}>{header}</Column>}
        ListEmptyComponent={<View style={styles.item}>{emptyMessage}</View>}
        contentContainerStyle={{ paddingBottom: spacing.xxl + (footer ? 0 : bottomInset) }}
        refreshControl={refreshControl}
      />
      {Boolean(footer) && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
