import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { SearchField } from '../../components/TextField';
import { useSearchText } from '../../features/queries/RecordList';
import { SearchResultList } from './SearchResultList';

export function SearchScreen() {
  const { t } = useTranslation();
  const { search, searchFieldProps } = useSearchText();
  return (
    <Screen>
      <SearchField {...searchFieldProps} placeholder={t('common.searchByTextOrNumber')} autoFocus />
      {search === undefined ? (
        <StateMessage
          icon="search"
          tone="accent"
          title={t('search.introTitle')}
          message={t('search.introMessage')}
        />
      ) : (
        <SearchResultList search={search} />
      )}
    </Screen>
  );
}
