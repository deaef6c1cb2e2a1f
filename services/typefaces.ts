import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Skia, type SkTypeface } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { loadAsync } from 'expo-font';

/** Figtree for text that Skia draws. */
export type Typefaces = Record<'regular' | 'semibold' | 'bold', SkTypeface>;

async function loadTypeface(fontModule: number): Promise<SkTypeface> {
  const asset = await Asset.fromModule(fontModule).downloadAsync();
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
    await Skia.Data.fromURI(asset.localUri ?? asset.uri),
  );
  if (!typeface) throw new Error(`The font asset ${asset.name} is not a typeface`);
  return typeface;
}

/** Registers the bundled fonts with React Native and returns them for Skia. */
export async function loadBundledTypefaces(): Promise<Typefaces> {
  const [regular, semibold, bold] = await Promise.all([
    loadTypeface(Figtree_400Regular),
    loadTypeface(Figtree_600SemiBold),
    loadTypeface(Figtree_700Bold),
    loadAsync({ Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold }),
  ]);
  return { regular, semibold, bold };
}
