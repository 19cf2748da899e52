export interface CostInput {
  distanceKm: number;
  consumptionL100: number;
  pricePerLitre: number;
  riderCount: number;
}

/** Unrounded euros. */
export interface TripCost {
  totalCost: number;
  perPersonCost: number;
}

type UnpricedCostInput = Omit<CostInput, 'pricePerLitre'> & { pricePerLitre: number | null };

export function calculateFuelLitres(distanceKm: number, consumptionL100: number): number {
  return (distanceKm * consumptionL100) / 100;
}

/** Returns null when `pricePerLitre` is null: a trip without a price has no cost, not a cost of 0. */
export function calculateTripCost(input: CostInput): TripCost;
export function calculateTripCost(input: UnpricedCostInput): TripCost | null;
export function calculateTripCost(input: UnpricedCostInput): TripCost | null {
  if (input.pricePerLitre === null) {
    return null;
  }
  const totalCost =
    calculateFuelLitres(input.distanceKm, input.consumptionL100) * input.pricePerLitre;
  return { totalCost, perPersonCost: totalCost / input.riderCount };
}
