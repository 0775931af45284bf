import type {LatLon} from './geo';
import type {MapViewComponent} from './mapView';

export type Unsubscribe = () => void;

/** Synchronous and durable: a value is on disk when `set` returns. */
export interface KeyValueStorage {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getKeys(): string[];
}

export interface SecureStorage {
  get(key: string): Promise<string | undefined>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  targetPath: string;
  signal: AbortSignal;
}

/** Paths are relative to a private directory that is excluded from backups. */
export interface FileSystem {
  /** Resolves to undefined when the file does not exist. */
  getSize(path: string): Promise<number | undefined>;
  getFreeBytes(): Promise<number>;
  /** The URL from which the map view loads `path`. */
  getUrl(path: string): string;
  listDirectory(path: string): Promise<string[]>;
  makeDirectory(path: string): Promise<void>;
  readText(path: string): Promise<string>;
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  move(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove(path: string): Promise<void>;
  computeSha256(path: string): Promise<string>;
  /** Writes the response body to `targetPath`, replacing any existing file. */
  download(request: DownloadRequest): Promise<{statusCode: number}>;
}

export interface NetworkStatus {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** `denied` can be requested again; `blocked` changes only in system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface LocationService {
  checkPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Reads the position once. Resolves to null when there is no fix. */
  getPosition(): Promise<LatLon | null>;
  openSettings(): Promise<void>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface ShareService {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  openInMaps(position: LatLon, label: string): Promise<void>;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}

export interface PickedFile {
  fileName: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface PickedImage {
  previewUri: string;
  sizeBytes: number;
  appendToForm(form: FormData, fieldName: string): void;
}

/** Each method resolves to null when the user cancels. */
export interface DocumentPicker {
  pickFile(): Promise<PickedFile | null>;
  pickImage(): Promise<PickedImage | null>;
}

export interface SocialProviderConfig {
  kind: 'oidc' | 'apple';
  issuer: string;
  clientId: string;
}

export interface SocialCredential {
  idToken: string;
  nonce: string;
}

export interface SocialSignIn {
  isSupported(kind: SocialProviderConfig['kind']): boolean;
  /** Resolves to null when the user cancels. */
  authorize(provider: SocialProviderConfig): Promise<SocialCredential | null>;
}

export interface IncomingLinks {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface Services {
  /** Origin of the API and of share links, without a trailing slash. */
  serverUrl: string;
  MapView: MapViewComponent;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  fileSystem: FileSystem;
  network: NetworkStatus;
  location: LocationService;
  share: ShareService;
  clipboard: Clipboard;
  documentPicker: DocumentPicker;
  socialSignIn: SocialSignIn;
  incomingLinks: IncomingLinks;
}
