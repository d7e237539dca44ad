import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import type { PlatformServices, SheetTextInputProps } from '../types';
import { AndroidDatePicker } from './AndroidDatePicker';
import { appearance } from './appearance';
import { biometrics } from './biometrics';
import { crypto } from './crypto';
import { pickFile, removePickerCopies, saveFile } from './documentPicker';
import { viewFile } from './documentViewer';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { HtmlView } from './HtmlView';
import { IosDatePicker } from './IosDatePicker';
import { keyStorage } from './keyStorage';
import { keyValueStorage } from './keyValueStorage';
import { locale } from './locale';
import { notifications, registerBackgroundHandler } from './notifications';
import { pdfRenderer, removeTemporaryPdfs } from './pdfRenderer';
import { shareFile } from './share';
import { splashScreen } from './splashScreen';

/** Call once, as the bundle loads. Also removes the temporary files of a process that was killed mid-operation. */
export function createNativeServices(): PlatformServices {
  registerBackgroundHandler();
  removePickerCopies();
  removeTemporaryPdfs();

  return {
    keyValueStorage,
    keyStorage,
    crypto,
    biometrics,
    fileSystem,
    documents: { pickFile, viewFile, saveFile, shareFile },
    pdfRenderer,
    notifications,
    clock: { getNow: () => new Date() },
    locale,
    appearance,
    haptics,
    splashScreen,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    HtmlView,
    // The library types the ref as possibly undefined.
    SheetTextInput: BottomSheetTextInput as ComponentType<SheetTextInputProps>,
  };
}
