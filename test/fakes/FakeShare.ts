import type {LatLon} from '@/types/geo';
import type {SharedFile, ShareService} from '@/types/services';

export class FakeShare implements ShareService {
  readonly texts: string[] = [];
  readonly files: SharedFile[] = [];
  readonly mapTargets: {position: LatLon; label: string}[] = [];

  shareText = async (text: string) => {
    this.texts.push(text);
  };

  shareFile = async (file: SharedFile) => {
    this.files.push(file);
  };

  openInMaps = async (position: LatLon, label: string) => {
    this.mapTargets.push({position, label});
  };
}
