import { useTranslation } from 'react-i18next';
import type { ManpowerGroup } from '../../api/generated/lanyard.schemas';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';

interface ManpowerGroupsProps {
  groups: ManpowerGroup[];
  /** Names the group of users who have no value. */
  unnamedLabel: string;
  onSelect: (name: string) => void;
}

/** Totals by company or by trade. A named group opens its people. */
export function ManpowerGroups({ groups, unnamedLabel, onSelect }: ManpowerGroupsProps) {
  const { t } = useTranslation();
  if (groups.length === 0)
    return (
      <StateMessage
        icon="search"
        title={t('common.noResults')}
        message={t('common.noResultsHint')}
      />
    );
  return groups.map(({ name, userCount, onSiteCount }) => {
    const summary = t('manpower.onSiteOf', { onSiteCount, userCount });
    return (
      <Card key={name ?? ''} onPress={name === null ? undefined : () => onSelect(name)}>
        <Row>
          <Column gap="none" fill>
            <Text variant="cardTitle">{name ?? unnamedLabel}</Text>
            <Text variant="caption" color="secondary">
              {summary}
            </Text>
          </Column>
          {name !== null && <Icon name="chevron-forward" size={18} />}
        </Row>
        <ProgressBar
          label={summary}
          segments={[{ value: onSiteCount, color: 'success' }]}
          total={userCount}
        />
      </Card>
    );
  });
}
