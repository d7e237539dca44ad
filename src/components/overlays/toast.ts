// The library shows one toast at a time, so that toast holds a stack of at most two cards: an alert and the result of an action.
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'warning' | 'error';

const VISIBILITY_MS: Record<ToastType, number> = { success: 2_500, warning: 8_000, error: 6_000 };

interface ToastContent {
  title: string;
  message?: string;
  onPress?(): void;
}

export interface ToastEntry extends ToastContent {
  type: ToastType;
  /** An entry replaces only the entry in the same slot. */
  slot: 'banner' | 'feedback';
  /** Called after a timeout, a swipe or a press. */
  onDismiss?(): void;
}

let entries: readonly ToastEntry[] = [];
const timerBySlot = new Map<ToastEntry['slot'], ReturnType<typeof setTimeout>>();

function handleHide(): void {
  const hiddenEntries = entries;
  clearEntries();
  hiddenEntries.forEach(entry => entry.onDismiss?.());
}

function showEntries(nextEntries: readonly ToastEntry[]): void {
  entries = nextEntries;
  if (entries.length === 0) {
    Toast.hide();
    return;
  }
  Toast.show({
    type: 'stack',
    props: { entries },
    // The library restarts its timer only after a render, so an earlier toast's timer could hide a new entry.
    autoHide: false,
    onHide: handleHide,
  });
}

function addEntry(entry: ToastEntry): void {
  const { slot, title, message } = entry;
  const otherEntries = entries.filter(other => other.slot !== slot);
  showEntries(slot === 'banner' ? [entry, ...otherEntries] : [...otherEntries, entry]);
  clearTimeout(timerBySlot.get(slot));
  timerBySlot.set(
    slot,
    setTimeout(() => dismissEntry(entry), VISIBILITY_MS[entry.type]),
  );
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}

function removeEntry(entry: ToastEntry): void {
  if (entries.includes(entry)) {
    clearTimeout(timerBySlot.get(entry.slot));
    showEntries(entries.filter(other => other !== entry));
  }
}

export function dismissEntry(entry: ToastEntry): void {
  removeEntry(entry);
  entry.onDismiss?.();
}

/** For a host that unmounts: the library then hides its toast without calling `onHide`. */
export function clearEntries(): void {
  timerBySlot.forEach(timer => clearTimeout(timer));
  entries = [];
}

/** Reports the result of an action. It replaces the previous toast and leaves a banner in place. */
export function presentToast(type: ToastType, content: ToastContent): void {
  addEntry({ ...content, type, slot: 'feedback' });
}

/** Shows an alert. Returns a function that removes it without calling `onDismiss`. */
export function presentBanner(content: ToastContent & { onDismiss(): void }): () => void {
  const entry: ToastEntry = { ...content, type: 'warning', slot: 'banner' };
  addEntry(entry);
  return () => removeEntry(entry);
}
