import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Card, RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Section, SectionHeader } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getAccessibilityLabel } from '../../features/charts/chart-types';
import { ChartCard } from '../../features/charts/ChartCard';
import { NoteText } from '../../features/charts/LegendRow';
import { radii, spacing } from '../../theme/theme';
import { createStyleHook } from '../../theme/theme-context';
import type { DashboardBlock, DashboardFigure } from './dashboard-content';

/** Above this text scale, a tile takes the whole width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

function FigureDetails({ figure: { description, note } }: { figure: DashboardFigure }) {
  return (
    <>
      {description !== undefined && (
        <Text variant="caption" color="secondary">
          {description}
        </Text>
      )}
      <NoteText note={note} />
    </>
  );
}

function FigureTile({ figure }: { figure: DashboardFigure }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '40%';
  return (
    <Touchable
      aria-label={getAccessibilityLabel(figure)}
      onPress={figure.onPress}
      style={[styles.tile, { flexBasis }]}
    >
      <Text variant="caption" color="secondary">
        {figure.label}
      </Text>
      <Row justify="space-between">
        <Text variant="pageTitle" numberOfLines={1} adjustsFontSizeToFit>
          {figure.value}
        </Text>
        <Icon name="chevron-forward" size={14} />
      </Row>
      <FigureDetails figure={figure} />
    </Touchable>
  );
}

function FigureRow({ figure }: { figure: DashboardFigure }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={getAccessibilityLabel(figure)}
      onPress={figure.onPress}
      style={styles.row}
    >
      <Column gap="none" fill>
        <Text variant="bodyStrong">{figure.label}</Text>
        <FigureDetails figure={figure} />
      </Column>
      <Text variant="screenTitle">{figure.value}</Text>
      <Icon name="chevron-forward" size={14} />
    </Touchable>
  );
}

export function DashboardBlockView({ block }: { block: DashboardBlock }) {
  const { t } = useTranslation();
  switch (block.type) {
    case 'heading':
      return <SectionHeader title={block.title} />;
    case 'chart':
      return <ChartCard title={block.title} caption={block.caption} chart={block.chart} />;
    case 'tiles':
      return (
        <Row gap="md" align="stretch" wrap>
          {block.figures.map((figure) => (
            <FigureTile key={figure.label} figure={figure} />
          ))}
        </Row>
      );
    case 'figures':
      return (
        <Card>
          <Text role="heading" variant="cardTitle">
            {block.title}
          </Text>
          {block.figures.map((figure) => (
            <FigureRow key={figure.label} figure={figure} />
          ))}
          <Text variant="caption" color="secondary">
            {block.caption}
          </Text>
        </Card>
      );
    case 'alerts':
      return (
        <Section
          title={block.title}
          action={block.onSeeAll && { label: t('common.seeAll'), onPress: block.onSeeAll }}
        >
          <RowGroup>
            {block.alerts.map((alert, index) => (
              <ListRow key={index} {...alert} />
            ))}
          </RowGroup>
        </Section>
      );
  }
}

const useStyles = createStyleHook(({ colors, cardShadow }) => ({
  tile: {
    flexGrow: 1,
    gap: 2,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
