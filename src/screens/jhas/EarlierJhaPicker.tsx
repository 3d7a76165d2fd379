import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';
import type { Jha } from '../../api/generated/lanyard.schemas';
import { fetchJha, useJhaListQuery } from '../../api/jhas';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { StateMessage } from '../../components/StateMessage';
import { SearchField } from '../../components/TextField';
import { getErrorMessage, useReportError } from '../../features/error-messages';
import { QueryPlaceholder } from '../../features/queries/QueryStatus';
import { useSearchText } from '../../features/queries/RecordList';
import { useTheme } from '../../theme/theme-context';

/** The content of a 'list' sheet that searches the JHAs which have steps to copy. */
export function EarlierJhaPicker({ onPick }: { onPick: (jha: Jha) => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const reportError = useReportError();
  const { search, searchFieldProps } = useSearchText();
  const query = useJhaListQuery({ search });
  const [loadingId, setLoadingId] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const jhas = query.data?.pages
    .flatMap((page) => page.items)
    .filter(({ stepCount }) => stepCount > 0);

  async function pickJha(id: string) {
    setLoadingId(id);
    try {
      onPick(await fetchJha(id));
    } catch (error) {
      reportError(error);
      setErrorMessage(getErrorMessage(error));
      setLoadingId(undefined);
    }
  }

  return (
    <>
      <SearchField {...searchFieldProps} placeholder={t('common.searchByTextOrNumber')} />
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      >
        <Column>
          {!jhas && <QueryPlaceholder query={query} />}
          {jhas?.length === 0 && (
            <StateMessage
              icon="search"
              title={t('common.noResults')}
              message={t('jhas.form.copyEmpty')}
            />
          )}
          <RowGroup>
            {jhas?.map(({ id, job, number, stepCount }) => (
              <ListRow
                key={id}
                title={job}
                subtitle={`${number} · ${t('jhas.stepCount', { count: stepCount })}`}
                trailing={
                  id === loadingId ? <ActivityIndicator color={colors.accent} /> : undefined
                }
                onPress={() => pickJha(id)}
              />
            ))}
          </RowGroup>
          {query.hasNextPage && (
            <Button
              variant="secondary"
              label={t('common.loadMore')}
              isLoading={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
            />
          )}
        </Column>
      </ScrollView>
    </>
  );
}
