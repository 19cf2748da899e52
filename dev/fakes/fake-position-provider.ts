import type { Coordinates } from '../../src/domain/coordinates';
import type { PositionProvider, PositionResult } from '../../src/services/ports/position';
import type { FakePermissions } from './fake-permissions';

export class FakePositionProvider implements PositionProvider {
  coordinates: Coordinates = { latitude: 52.520008, longitude: 13.404954 };
  private readonly permissions: FakePermissions;

  constructor(permissions: FakePermissions) {
    this.permissions = permissions;
  }

  async getPosition(): Promise<PositionResult> {
    const { location, areLocationServicesEnabled } = this.permissions.state;
    if (location === 'undetermined' || location === 'denied') {
      return { status: 'noPermission' };
    }
    return areLocationServicesEnabled
      ? { status: 'available', coordinates: this.coordinates }
      : { status: 'unavailable' };
  }
}
