import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName, Tone } from '../theme/theme';
import type { IconName } from '../types/icon-name';
import { matchesSearch } from '../utils/search';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { RowGroup } from './Card';
import { Divider } from './Layout';
import { CheckRow } from './ListRow';
import { RecyclingList } from './RecyclingList';
import { useSheet } from './Sheet';
import { StateMessage } from './StateMessage';
import { SearchField } from './TextField';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  descriptionColor?: ColorName;
  icon?: IconName;
  tone?: Tone;
  /** Shows the initials of `label`. */
  hasAvatar?: boolean;
  /** Stays in the list, so that `description` can say why it cannot be chosen. */
  disabled?: boolean;
}

const MAX_UNSEARCHED_OPTIONS = 8;

interface OptionListProps<Value> {
  options: Option<Value>[];
  initialValues: Value[];
  /** 1 picks on the first tap. More shows check boxes and a Done button. */
  maxCount: number;
  onDone: (values: Value[]) => void;
}

function OptionList<Value>({ options, initialValues, maxCount, onDone }: OptionListProps<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [values, setValues] = useState(initialValues);
  const isMultiple = maxCount > 1;

  function renderOption(option: Option<Value>) {
    const isChecked = values.includes(option.value);
    const toggle = () =>
      setValues(
        isChecked ? values.filter((value) => value !== option.value) : [...values, option.value],
      );
    return (
      <CheckRow
        key={String(option.value)}
        role={isMultiple ? 'checkbox' : 'radio'}
        title={option.label}
        subtitle={option.description}
        subtitleColor={option.descriptionColor}
        icon={option.icon}
        tone={option.tone}
        leading={option.hasAvatar ? <Avatar name={option.label} /> : undefined}
        isChecked={isChecked}
        disabled={!isChecked && (option.disabled || (isMultiple && values.length >= maxCount))}
        onPress={isMultiple ? toggle : () => onDone([option.value])}
      />
    );
  }

  const emptyMessage = (
    <StateMessage
      icon="search"
      title={t('common.noResults')}
      message={t(search ? 'common.noResultsHint' : 'common.noOptions')}
    />
  );
  return (
    <>
      {options.length === 0 && emptyMessage}
      {options.length > MAX_UNSEARCHED_OPTIONS ? (
        <>
          <SearchField value={search} onChangeText={setSearch} placeholder={t('common.search')} />
          <RecyclingList
            nestedScrollEnabled
            data={options.filter(({ label, description = '' }) =>
              matchesSearch(`${label} ${description}`, search),
            )}
            keyExtractor={(option) => String(option.value)}
            renderItem={({ item }) => renderOption(item)}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={emptyMessage}
          />
        </>
      ) : (
        <RowGroup>{options.map(renderOption)}</RowGroup>
      )}
      {isMultiple && (
        <Button
          label={t('common.doneWithCount', { count: values.length })}
          onPress={() => onDone(values)}
        />
      )}
    </>
  );
}

/** Opens a sheet of options, searchable when long. Each function resolves undefined on dismissal. */
export function useOptionPicker() {
  const openSheet = useSheet();

  function pickOptions<Value>(
    title: string,
    options: Option<Value>[],
    initialValues: Value[],
    maxCount = Infinity,
  ) {
    const size = options.length > MAX_UNSEARCHED_OPTIONS ? 'list' : 'content';
    return openSheet<Value[]>({ title, size }, (close) => (
      <OptionList
        options={options}
        initialValues={initialValues}
        maxCount={maxCount}
        onDone={close}
      />
    ));
  }

  async function pickOption<Value>(title: string, options: Option<Value>[], currentValue?: Value) {
    const values = await pickOptions(
      title,
      options,
      currentValue === undefined ? [] : [currentValue],
      1,
    );
    return values?.[0];
  }

  return { pickOption, pickOptions };
}
