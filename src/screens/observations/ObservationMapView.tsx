import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  ObservationKind,
  type ListObservationsParams,
  type ObservationMap,
  type Site,
} from '../../api/generated/lanyard.schemas';
import { useObservationMapQuery } from '../../api/observations';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';
import type { ListFilters } from '../../features/filters/use-list-filters';
import { SiteMap } from '../../features/location/SiteMap';
import { QueryScreen } from '../../features/queries/QueryScreen';
import { useActiveSite, useUser } from '../../store/session-store';
import { getObservationName, KIND_STYLES } from './observation-labels';
import { ObservationCard } from './ObservationCard';
import { ObservationFilters } from './ObservationFilters';

const MAP_HEIGHT_FRACTION = 0.42;

interface PinMapProps {
  site: Site | undefined;
  map: ObservationMap;
  onShowList: () => void;
}

function PinMap({ site, map: { items, isTruncated }, onShowList }: PinMapProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [selectedId, setSelectedId] = useState<string>();
  // Later pins are drawn on top, so that a safe one never covers an unsafe one.
  const stackedItems = [
    ...items.filter(({ kind }) => kind === 'safe'),
    ...items.filter(({ kind }) => kind === 'unsafe'),
  ];
  const selectedObservation = items.find(({ id }) => id === selectedId);
  return (
    <>
      <SiteMap
        site={site}
        isInteractive
        pins={stackedItems.map((observation) => ({
          id: observation.id,
          lat: observation.lat,
          lng: observation.lng,
          label: getObservationName(observation),
          tone: observation.id === selectedId ? 'position' : KIND_STYLES[observation.kind].tone,
        }))}
        onPinPress={setSelectedId}
        style={{ height: height * MAP_HEIGHT_FRACTION }}
        fallback={
          <StateMessage
            icon="map-outline"
            title={t('observations.map.unavailableTitle')}
            message={t('observations.map.unavailableMessage')}
            action={{ label: t('observations.map.showList'), onPress: onShowList }}
          />
        }
      />
      {selectedObservation && <ObservationCard observation={selectedObservation} />}
      <Row justify="center" wrap>
        {Object.values(ObservationKind).map((kind) => (
          <Badge
            key={kind}
            {...KIND_STYLES[kind]}
            label={t('observations.map.count', {
              kind: t(`observations.kinds.${kind}`),
              count: items.filter((item) => item.kind === kind).length,
            })}
          />
        ))}
      </Row>
      {!selectedObservation && (
        <Text variant="caption" color="secondary" align="center">
          {t(items.length > 0 ? 'observations.map.tapPin' : 'common.noResults')}
        </Text>
      )}
      {isTruncated && <Notice tone="info" message={t('observations.map.truncated')} />}
    </>
  );
}

interface ObservationMapViewProps {
  filters: ListFilters<ListObservationsParams>;
  viewSwitch: ReactNode;
  onShowList: () => void;
}

/** A map shows one site: the filter's, or else the user's active one. */
export function ObservationMapView({ filters, viewSwitch, onShowList }: ObservationMapViewProps) {
  const { sites } = useUser();
  const activeSite = useActiveSite();
  const siteId = filters.params.siteId ?? activeSite?.id;
  const params = { ...filters.params, siteId };
  return (
    <QueryScreen
      query={useObservationMapQuery(params)}
      header={
        <>
          {viewSwitch}
          <ObservationFilters {...filters} params={params} />
        </>
      }
    >
      {(map) => (
        <PinMap site={sites.find(({ id }) => id === siteId)} map={map} onShowList={onShowList} />
      )}
    </QueryScreen>
  );
}
