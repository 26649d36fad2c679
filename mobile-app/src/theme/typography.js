import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { SYSTEM_FONTS } from '@pahiya/core/fonts';
import { Platform } from 'react-native';

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, SpaceGrotesk_700Bold };

// Each file is a family of its own. In a browser the weight is for the system font that draws Indian scripts.
const face = (name, fontWeight) =>
  Platform.OS === 'web' ? { fontFamily: `${name}, ${SYSTEM_FONTS}`, fontWeight } : { fontFamily: name };

const regular = face('Inter_400Regular', '400');
const semibold = face('Inter_600SemiBold', '600');
const display = face('SpaceGrotesk_700Bold', '700');

const WIDE_LETTERS = /[\u0b80-\u0bff]/g;

/** About how many Latin letters would fill the room that a text takes. Tamil's are wider. */
export const widthInLetters = (text) => text.length + 0.4 * (text.match(WIDE_LETTERS)?.length ?? 0);

export const TYPE = {
  giant: { ...display, fontSize: 56, lineHeight: 66 },
  figure: { ...display, fontSize: 34, lineHeight: 44 },
  title: { ...display, fontSize: 24, lineHeight: 33 },
  heading: { ...display, fontSize: 18, lineHeight: 26 },
  name: { ...display, fontSize: 16, lineHeight: 23 },
  lead: { ...regular, fontSize: 16, lineHeight: 24 },
  action: { ...semibold, fontSize: 16, lineHeight: 23 },
  body: { ...regular, fontSize: 14, lineHeight: 21 },
  strong: { ...semibold, fontSize: 14, lineHeight: 21 },
  small: { ...regular, fontSize: 12, lineHeight: 18 },
  tag: { ...semibold, fontSize: 12, lineHeight: 18 },
  label: { ...semibold, fontSize: 12, lineHeight: 18, textTransform: 'uppercase' },
};
