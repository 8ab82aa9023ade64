// By subpath: the packages' roots would bundle every weight and icon set.
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

const FACES = { Montserrat_500Medium, Montserrat_600SemiBold, Montserrat_700Bold };

export const FONTS = { ...FACES, ...Ionicons.font };

const face = (fontFamily: keyof typeof FACES, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const TYPE = {
  wordmark: face('Montserrat_700Bold', 44, 56),
  display: face('Montserrat_700Bold', 26, 32),
  title: face('Montserrat_700Bold', 20, 26),
  heading: face('Montserrat_600SemiBold', 16, 22),
  field: face('Montserrat_500Medium', 16, 22),
  label: face('Montserrat_600SemiBold', 14, 20),
  body: face('Montserrat_500Medium', 14, 20),
  tag: face('Montserrat_600SemiBold', 12, 17),
  caption: face('Montserrat_500Medium', 12, 17),
};
