import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from './platform';

// Android passes text to other apps, two bytes a letter and more than once, through a buffer of 1 MB.
const LONGEST_TEXT = 60_000;

const shareFile: Sharing['shareFile'] = async ({ name, mimeType, content }) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
  return true;
};

export const deviceSharing: Sharing = {
  shareFile,
  async shareText(text) {
    if (text.length > LONGEST_TEXT)
      return shareFile({ name: 'elevenfold-teams.txt', mimeType: 'text/plain', content: text });
    return (await Share.share({ message: text })).action === Share.sharedAction;
  },
};
