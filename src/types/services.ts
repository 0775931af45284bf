import type {ComponentType} from 'react';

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
  /** Resolves to entry names, or to none when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Also creates missing parents, which no other method does. */
  makeDirectory(path: string): Promise<void>;
  readText(path: string): Promise<string>;
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove(path: string): Promise<void>;
  computeSha256(path: string): Promise<string>;
  /** Writes a 2xx response's body to `targetPath`, replacing any existing file. */
  download(request: DownloadRequest): Promise<{statusCode: number}>;
}

export interface NetworkStatus {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** `denied` can be requested again; `blocked` changes only in system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface PermissionService {
  checkPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface LocationService extends PermissionService {
  /** Reads the position once. Resolves to null when there is no fix. */
  getPosition(): Promise<LatLon | null>;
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
  /** Apple's own button, which App Review expects for Sign in with Apple. */
  AppleButton?: ComponentType<{onPress: () => void}>;
  isSupported(kind: SocialProviderConfig['kind']): boolean;
  /** Resolves to null when the user cancels. */
  authorize(provider: SocialProviderConfig): Promise<SocialCredential | null>;
}

/** Links that open the app, including the `url` of a tapped notification. */
export interface IncomingLinks {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface PushMessage {
  /** A message replaces the notification that has the same id. */
  id: string;
  title: string;
  body: string;
  /** Delivered through `IncomingLinks` when the notification is tapped. */
  url: string;
  expiresAtMs: number;
}

export interface PushRegistration {
  /** The name of the notification category in Android's settings. */
  channelName: string;
  /** The source of messages: the app's WebSocket. */
  subscribe(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface DeviceToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushService extends PermissionService {
  /** Shows each message as a notification. Replaces an earlier registration. */
  register(registration: PushRegistration): Promise<DeviceToken>;
  /** Stops receiving, removes all notifications and discards the token. */
  unregister(): Promise<void>;
  /** Reports each message, with or without notification permission. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Removes each notification whose id is not in `messageIds`. */
  retainNotifications(messageIds: string[]): Promise<void>;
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
  push: PushService;
}
