import {Linking, Platform} from 'react-native';
import RNPrint from 'react-native-print';
import Share, {Social} from 'react-native-share';

import type {CachedFile, FileSender} from 'services/files';

import {convertUriToPath} from './fileUris';

const IOS_NO_MAIL_ACCOUNT_MESSAGE = 'Mail services are not available.';

function getBaseName({fileName}: CachedFile): string {
  return fileName.replace(/\.[^.]+$/, '');
}

/** With no `anchor`, an iPad centers the popover. The option needs the legacy UIManager, so it must stay unset. */
const shareFile: FileSender['shareFile'] = async ({uri, mimeType}) => {
  const {success} = await Share.open({
    url: uri,
    type: mimeType,
    failOnCancel: false,
  });
  // Android reports success only if the receiving app sets a result; otherwise a share looks like a dismissal.
  return success ? 'shared' : 'canceled';
};

const composeIosMail: FileSender['composeMail'] = async draft => {
  try {
    // Resolves once the composer opens, always with `success: false`.
    await Share.shareSingle({
      social: Social.Email,
      subject: draft.subject,
      message: draft.body,
      url: draft.attachment.uri,
      type: draft.attachment.mimeType,
      // The library appends the extension. Its default is the percent-encoded name.
      filename: getBaseName(draft.attachment),
    });
    return 'opened';
  } catch (error) {
    if ((error as Error).message === IOS_NO_MAIL_ACCOUNT_MESSAGE) {
      return 'noMailAccount';
    }
    throw error;
  }
};

/** `Social.Email` targets Gmail alone on Android, so the draft goes through the system chooser. */
const composeAndroidMail: FileSender['composeMail'] = async draft => {
  if (!(await Linking.canOpenURL('mailto:'))) {
    return 'noMailAccount';
  }
  await Share.open({
    subject: draft.subject,
    message: draft.body,
    url: draft.attachment.uri,
    type: draft.attachment.mimeType,
    failOnCancel: false,
  });
  return 'opened';
};

export const fileSender: FileSender = {
  shareFile,
  composeMail: draft =>
    Platform.OS === 'ios' ? composeIosMail(draft) : composeAndroidMail(draft),
  async printPdf(file) {
    // RNPrint is a legacy module that exists only through React Native's interop layer. The share sheet can print too.
    if (!RNPrint) {
      await shareFile(file);
      return;
    }
    await RNPrint.print({
      filePath: convertUriToPath(file.uri),
      jobName: getBaseName(file),
    });
  },
};
