import type { DateTimeRequest } from '../../services/ports/native-ui';

export function getPickerBounds({ minimumTimeMs, maximumTimeMs }: DateTimeRequest) {
  return {
    minimumDate: minimumTimeMs === undefined ? undefined : new Date(minimumTimeMs),
    maximumDate: maximumTimeMs === undefined ? undefined : new Date(maximumTimeMs),
  };
}

export function clampToBounds(timeMs: number, request: DateTimeRequest): number {
  const { minimumTimeMs = -Infinity, maximumTimeMs = Infinity } = request;
  return Math.min(Math.max(timeMs, minimumTimeMs), maximumTimeMs);
}
