import type {LatLon} from '@/types/geo';
import type {LocationService} from '@/types/services';

import {FakePermission} from '../../dev/standIns/FakePermission';

export class FakeLocation extends FakePermission implements LocationService {
  position: LatLon | null = {lat: 60.174213, lon: 24.946127};

  getPosition = async () =>
    this.permission === 'granted' ? this.position : null;
}
