import Share from 'react-native-share';
import type { OutgoingFile } from '../types';
import { toFileUri } from './paths';

export async function shareFile({ path, mimeType }: OutgoingFile): Promise<void> {
  await Share.open({ url: toFileUri(path), type: mimeType, failOnCancel: false });
}
