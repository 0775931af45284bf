import {buildPlaceDraft} from '../factories';
import type {TestDevice} from '../server/TestDevice';

const ROUND_INTERVAL_MS = 250;
const MAX_ROUND_COUNT = 400;

interface ExpectedPlace {
  device: TestDevice;
  name: string;
  isShared: boolean;
}

/** Edits a shared map from every device, and records the result that the edits should have. */
export class EditLoad {
  roundCount = 0;
  private readonly expectedPlaces = new Map<string, ExpectedPlace>();
  private readonly lastPlaceIds = new Map<TestDevice, string>();
  private readonly timer = setInterval(
    () => this.runRound(),
    ROUND_INTERVAL_MS,
  );

  constructor(
    private readonly devices: TestDevice[],
    private readonly mapId: string,
  ) {}

  stop(): void {
    clearInterval(this.timer);
  }

  /** The sorted names of the places that `device` should show. */
  getExpectedNames({session}: TestDevice): string[] {
    return Array.from(this.expectedPlaces.values())
      .filter(
        place =>
          place.isShared ||
          place.device.session.accountId === session.accountId,
      )
      .map(place => place.name)
      .sort();
  }

  private runRound(): void {
    this.roundCount += 1;
    this.devices.forEach((device, deviceIndex) => {
      this.changeLastPlace(device);
      const name = `Place ${deviceIndex}.${this.roundCount}`;
      const draft = buildPlaceDraft({
        name,
        street: 'Mikonkatu',
        visibility: 'crew',
      });
      const {id} = device.places.save(draft, this.mapId);
      this.expectedPlaces.set(id, {device, name, isShared: true});
      this.lastPlaceIds.set(device, id);
    });
    if (this.roundCount === MAX_ROUND_COUNT) {
      this.stop();
    }
  }

  /** Renames, hides or deletes it, in rotation. */
  private changeLastPlace(device: TestDevice): void {
    const placeId = this.lastPlaceIds.get(device);
    const place = placeId && this.expectedPlaces.get(placeId);
    if (!place) {
      return;
    }
    if (this.roundCount % 3 === 0) {
      place.name += ' renamed';
      device.places.update(placeId, {name: place.name});
    } else if (this.roundCount % 3 === 1) {
      place.isShared = false;
      device.places.setVisibility([placeId], 'private');
    } else {
      this.expectedPlaces.delete(placeId);
      device.places.delete([placeId]);
    }
  }
}
