import { Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { fonts } from '@workout-timer/app-core/theme/fonts';
import { Asset } from 'expo-asset';

let loaded: SkTypefaceFontProvider | undefined;

/** Skia cannot see the fonts that React Native has loaded, so it reads the same files again. */
export async function cardFonts(): Promise<SkTypefaceFontProvider> {
  if (loaded) return loaded;
  const provider = Skia.TypefaceFontProvider.Make();
  for (const [family, file] of Object.entries(fonts)) {
    const { localUri, uri } = await Asset.fromModule(file).downloadAsync();
    const data = await Skia.Data.fromURI(localUri ?? uri);
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) throw new Error(`${family} could not be read.`);
    provider.registerFont(typeface, family);
  }
  loaded = provider;
  return provider;
}
