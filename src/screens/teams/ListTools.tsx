import { countElevens, exportStateOf, hasPoints, type Team } from '@elevenfold/core';
import { useMemo, useState } from 'react';
import { Chip } from '../../components/Choices';
import { Row } from '../../components/Layout';
import type { MatchProps } from '../../components/MatchFrame';
import { CountPills } from '../../components/Pill';
import { FilterSheet } from './FilterSheet';
import { partsOf, type Order } from './listing';

const ORDERS = ['label', 'score', 'projection', 'credits'] satisfies Order[];

interface Props extends MatchProps<'Teams'> {
  shown: readonly Team[];
  order: Order;
  onOrder: (order: Order) => void;
}

/** The list's figures, its filter and its sort. */
export function ListTools({ data, route: { params }, navigation, shown, order, onOrder }: Props) {
  const [filtering, setFiltering] = useState(false);
  const orders = ORDERS.filter((each) => each !== 'score' || hasPoints(data.squad));
  const counts = useMemo(
    () => ({
      Teams: shown.length,
      Elevens: countElevens(shown),
      Exported: shown.filter((team) => exportStateOf(team) === 'exported').length,
    }),
    [shown],
  );
  return (
    <>
      <CountPills counts={counts} />
      <Row wrap>
        <Chip icon="funnel-outline" label="Filter" onPress={() => setFiltering(true)} />
        <Chip
          icon="swap-vertical"
          label={`By ${order}`}
          onPress={() => onOrder(orders[orders.indexOf(order) + 1] ?? 'label')}
        />
        <Chip
          icon="stats-chart-outline"
          label="Coverage"
          onPress={() => navigation.navigate('Coverage', { matchId: params.matchId, strategyId: params.strategyId })}
        />
        {partsOf(params).map(({ name, value, describe }) => (
          <Chip
            key={name}
            icon="close-circle"
            label={describe(value, data)}
            onPress={() => navigation.setParams({ [name]: undefined })}
          />
        ))}
      </Row>
      {filtering && (
        <FilterSheet
          data={data}
          filter={params}
          passing={shown.length}
          onChange={(part) => navigation.setParams(part)}
          onClose={() => setFiltering(false)}
        />
      )}
    </>
  );
}
