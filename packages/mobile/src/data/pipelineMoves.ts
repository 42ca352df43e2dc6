import type { DealStage, PipelineColumn, PipelineDeal, PipelineResponse } from './api/generated';
import { sumByCurrency } from './money';

export interface DealMove {
  dealId: string;
  stage: DealStage;
  position: number;
}

function removeCard(column: PipelineColumn, card: PipelineDeal): PipelineColumn {
  return {
    ...column,
    cards: column.cards.filter((otherCard) => otherCard !== card),
    dealCount: column.dealCount - 1,
    totals: sumByCurrency([...column.totals, { ...card.deal, value: `-${card.deal.value}` }]),
  };
}

function insertCard(column: PipelineColumn, card: PipelineDeal, position: number): PipelineColumn {
  const movedCard = { ...card, deal: { ...card.deal, stage: column.stage, position } };
  return {
    ...column,
    cards: [...column.cards.slice(0, position), movedCard, ...column.cards.slice(position)],
    dealCount: column.dealCount + 1,
    totals: sumByCurrency([...column.totals, card.deal]),
  };
}

/** Returns the board as it will be once the server has applied `move`. */
export function applyMove(pipeline: PipelineResponse, move: DealMove): PipelineResponse {
  const card = pipeline.columns
    .flatMap(({ cards }) => cards)
    .find(({ deal }) => deal.id === move.dealId);
  if (!card) {
    return pipeline;
  }
  const columns = pipeline.columns
    .map((column) => (column.stage === card.deal.stage ? removeCard(column, card) : column))
    .map((column) =>
      column.stage === move.stage ? insertCard(column, card, move.position) : column,
    );
  return { columns };
}
