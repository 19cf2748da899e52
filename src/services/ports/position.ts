import type { Coordinates } from '../../domain/coordinates';

export type PositionResult =
  | { status: 'available'; coordinates: Coordinates }
  | { status: 'noPermission' }
  | { status: 'unavailable' };

/** A single coarse position for the price request. It never prompts and never rejects. */
export interface PositionProvider {
  getPosition(): Promise<PositionResult>;
}
