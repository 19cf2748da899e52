/** Decimals kept before the final rounding. They drop binary error and no digit of a real input. */
const GUARD_DECIMAL_COUNT = 7;

/**
 * Rounds `value × scale` half up to an integer. Plain `Math.round` is wrong for amounts such as
 * 1.005, which a double stores as 1.00499999999999989.
 */
function roundScaled(value: number, scale: number): number {
  return Math.round(Number((value * scale).toFixed(GUARD_DECIMAL_COUNT)));
}

export function roundToCents(amountEuros: number): number {
  return roundScaled(amountEuros, 100);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return roundScaled(value, scale) / scale;
}
