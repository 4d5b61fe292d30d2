import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { resolvePackageFile } from './expoExport.mjs';

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const TEXT_FACES = {
  Inter400: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  Inter600: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  SpaceGrotesk700: '@expo-google-fonts/space-grotesk/700Bold/SpaceGrotesk_700Bold.ttf',
};

const span = (from, to) => String.fromCodePoint(...Array.from({ length: to - from + 1 }, (_, index) => from + index));
const LATIN = `${span(0x20, 0x17f)}${span(0x2010, 0x2026)}€−→≈≤≥⅓⅔`;

/** The glyph of each icon whose name the source quotes, in its filled and outline forms. */
async function iconsNamedIn(source) {
  const glyphs = JSON.parse(await readFile(resolvePackageFile(`${ICONS}/glyphmaps/Ionicons.json`), 'utf8'));
  const family = (name) => name.replace(/-outline$/, '');
  const quoted = new Set(source.match(/(?<=['"`])[a-z-]+(?=['"`])/g).map(family));
  const used = Object.keys(glyphs).filter((name) => quoted.has(family(name)));
  return String.fromCodePoint(...used.map((name) => glyphs[name]));
}

/** Writes the fonts that public/index.html declares, cut down to what the app draws. */
export async function writeWebFonts(folder, appSource) {
  const write = async (name, file, text) => {
    const font = await subsetFont(await readFile(resolvePackageFile(file)), text, { targetFormat: 'woff2' });
    await writeFile(join(folder, `${name}.woff2`), font);
  };
  await mkdir(folder, { recursive: true });
  for (const [name, file] of Object.entries(TEXT_FACES)) await write(name, file, LATIN);
  await write('ionicons', `${ICONS}/Fonts/Ionicons.ttf`, await iconsNamedIn(appSource));
}
