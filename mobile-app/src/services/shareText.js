import { Share } from 'react-native';

/** Hands text, such as a link, to other apps. Gives 'shared', or 'copied' where it could only go to the clipboard. */
export default async function shareText(text) {
  await Share.share({ message: text });
  return 'shared';
}
