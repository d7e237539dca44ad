// What the app needs from a device. `index.js` hands in native adapters, `dev/` browser stand-ins and `test/` fakes.
import type { ComponentRef, ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { IsoDate } from '../domain/dates';

/** A value holds at most 512 KB and a call takes fewer than 900 keys. Each call is one transaction. */
export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

/** Holds the base64 data key in the Android Keystore or the iOS Keychain. */
export interface KeyStorage {
  /** Resolves null when no key exists. A rejection means that it is unknown whether one exists. */
  readKey(): Promise<string | null>;
  /** Replaces any existing key. */
  writeKey(key: string): Promise<void>;
  deleteKey(): Promise<void>;
}

export type Bytes = Uint8Array<ArrayBuffer>;

interface AesGcmParams {
  name: 'AES-GCM';
  iv: Bytes;
  additionalData: Bytes;
  tagLength: number;
}

interface Pbkdf2Params {
  name: 'PBKDF2';
  hash: 'SHA-256';
  salt: Bytes;
  iterations: number;
}

/** The part of Web Crypto's `SubtleCrypto` that the app uses. Keys are opaque objects. */
export interface Subtle {
  importKey(
    format: 'raw',
    keyData: Bytes,
    algorithm: { name: 'AES-GCM' | 'PBKDF2' },
    extractable: boolean,
    usages: ('encrypt' | 'decrypt' | 'deriveBits')[],
  ): Promise<object>;
  encrypt(params: AesGcmParams, key: object, data: Bytes): Promise<ArrayBuffer>;
  decrypt(params: AesGcmParams, key: object, data: Bytes): Promise<ArrayBuffer>;
  deriveBits(params: Pbkdf2Params, key: object, bitCount: number): Promise<ArrayBuffer>;
  digest(algorithm: 'SHA-256', data: Bytes): Promise<ArrayBuffer>;
}

export interface CryptoProvider {
  subtle: Subtle;
  getRandomBytes(byteCount: number): Bytes;
  encodeBase64(bytes: Bytes): string;
  decodeBase64(text: string): Bytes;
}

export type BiometryType = 'fingerprint' | 'face';

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** Resolves null without hardware or enrolment. Never rejects. */
  getAvailableType(): Promise<BiometryType | null>;
  /** Stores the item that `authenticate` reads; Android prompts. Resolves false on cancellation or failure. */
  enable(prompt: BiometricPrompt): Promise<boolean>;
  /** `invalidated` means that the enrolment changed and `enable` must run again. Never rejects. */
  authenticate(prompt: BiometricPrompt): Promise<'success' | 'failure' | 'invalidated'>;
  disable(): Promise<void>;
}

/** Paths are absolute and have no `file://` scheme. */
export interface FileSystem {
  /** Private and permanent. */
  documentDirectory: string;
  /** Holds files for viewing and sharing, and picked copies. The app empties it at launch and on erase. */
  cacheDirectory: string;
  /** Creates missing parents, accepts an existing directory and excludes it from system backups. */
  createDirectory(path: string): Promise<void>;
  /** Lists entry names; a missing directory has none. */
  listFiles(directory: string): Promise<string[]>;
  exists(path: string): Promise<boolean>;
  getSize(path: string): Promise<number>;
  /** Reads the whole file, or `range`, which must lie inside it. */
  readBytes(path: string, range?: { position: number; length: number }): Promise<Bytes>;
  /** Creates or replaces a file in an existing directory. */
  writeBytes(path: string, bytes: Bytes): Promise<void>;
  appendBytes(path: string, bytes: Bytes): Promise<void>;
  /** Removes a file or a directory tree, and accepts a missing path. */
  remove(path: string): Promise<void>;
}

/** A copy, under `cacheDirectory`, of the file that the user chose. The caller removes it. */
export interface PickedFile {
  path: string;
  /** The original name, which says nothing reliable about the content. */
  name: string;
}

/** A file under `cacheDirectory`. Other apps see the last segment of `path` as its name. */
export interface OutgoingFile {
  path: string;
  mimeType: string;
}

export interface Documents {
  /** Resolves null on cancellation. `filter` is a hint that document providers may ignore. */
  pickFile(filter: 'attachment' | 'any'): Promise<PickedFile | null>;
  viewFile(file: OutgoingFile): Promise<'opened' | 'noViewer'>;
  saveFile(file: OutgoingFile): Promise<'saved' | 'cancelled'>;
  /** Opens the share sheet. Android does not report reliably whether the file was shared. */
  shareFile(file: OutgoingFile): Promise<void>;
}

export interface PdfRenderer {
  /**
   * Prints `html` on A4 to `outputPath`, replacing any existing file. The renderer supplies a 12 mm page margin,
   * so `html` must have a `</head>` tag and declare no `@page` margin.
   */
  renderPdf(html: string, outputPath: string): Promise<void>;
}

/** The system stores this text unencrypted: it must hold no amount or taxpayer number. */
export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The name of the Android notification channel, as the user sees it. */
  channelName: string;
}

export interface ScheduledNotification extends LocalNotification {
  fireAt: Date;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Replaces every scheduled notification. Takes at most 24, each with a future `fireAt`. */
  replaceScheduled(notifications: readonly ScheduledNotification[]): Promise<void>;
  /** Removes scheduled and displayed notifications. */
  cancelAll(): Promise<void>;
}

export interface Clock {
  getNow(): Date;
}

export interface Locale {
  /** Returns BCP 47 tags in the user's order of preference. */
  getLanguageTags(): readonly string[];
}

export type ColorScheme = 'light' | 'dark';

export interface Appearance {
  getColorScheme(): ColorScheme;
  /** Returns the system's text size as a multiplier. */
  getFontScale(): number;
  /** Calls `listener` when either value changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  /** Makes native dialogs and the keyboard follow the app's theme. */
  setColorScheme(scheme: ColorScheme | 'system'): void;
}

export interface Haptics {
  triggerFeedback(type: 'success' | 'error'): void;
}

export interface SplashScreen {
  hide(): void;
}

/** The picker is open while it is mounted; unmounting dismisses it. */
export interface DatePickerProps {
  value: IsoDate;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  /** A BCP 47 tag. */
  language: string;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  colors: { surface: string; text: string; primary: string; backdrop: string };
  onConfirm(date: IsoDate): void;
  onCancel(): void;
}

/** Fills its parent and scrolls. Scripts and navigation are disabled. */
export interface HtmlViewProps {
  html: string;
  accessibilityLabel: string;
}

export type SheetTextInputProps = TextInputProps & { ref?: Ref<ComponentRef<typeof TextInput>> };

export interface PlatformServices {
  keyValueStorage: KeyValueStorage;
  keyStorage: KeyStorage;
  crypto: CryptoProvider;
  biometrics: Biometrics;
  fileSystem: FileSystem;
  documents: Documents;
  pdfRenderer: PdfRenderer;
  notifications: Notifications;
  clock: Clock;
  locale: Locale;
  appearance: Appearance;
  haptics: Haptics;
  splashScreen: SplashScreen;
  DatePicker: ComponentType<DatePickerProps>;
  HtmlView: ComponentType<HtmlViewProps>;
  SheetTextInput: ComponentType<SheetTextInputProps>;
}
