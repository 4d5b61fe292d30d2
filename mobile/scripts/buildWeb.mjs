import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { expoExport, MOBILE_DIR } from './expoExport.mjs';
import { writeWebFonts } from './webFonts.mjs';

const DIST = join(MOBILE_DIR, 'dist');
const PAGE = join(DIST, 'index.html');
const BROTLI_QUALITY = process.env.CI || process.env.NODE_ENV === 'production' ? 11 : 5;

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

const urlOf = (file) => (file === PAGE ? '/' : `/${relative(DIST, file).replaceAll(sep, '/')}`);

async function addFonts() {
  const sources = filesIn(join(MOBILE_DIR, 'src')).map((file) => readFileSync(file, 'utf8'));
  await writeWebFonts(join(DIST, 'fonts'), sources.join('\n'));
  // A browser may keep a font for long, so its address changes with its content.
  for (const font of filesIn(join(DIST, 'fonts'))) {
    const versioned = font.replace(/\.woff2$/, `-${digestOf([font])}.woff2`);
    renameSync(font, versioned);
    writeFileSync(PAGE, readFileSync(PAGE, 'utf8').replaceAll(urlOf(font), urlOf(versioned)));
  }
}

function digestOf(files) {
  return files
    .reduce((hash, file) => hash.update(readFileSync(file)), createHash('sha256'))
    .digest('hex')
    .slice(0, 12);
}

function addServiceWorker() {
  const shell = filesIn(DIST).filter((file) => /\.(html|js|css|woff2|ico)$/.test(file));
  const settings = `const BUILD = '${digestOf(shell)}';\nconst FILES = ${JSON.stringify(shell.map(urlOf))};\n`;
  writeFileSync(join(DIST, 'sw.js'), settings + readFileSync(join(MOBILE_DIR, 'scripts', 'serviceWorker.js'), 'utf8'));
}

function addCompressedCopies() {
  for (const file of filesIn(DIST).filter((name) => /\.(html|js|css|ttf)$/.test(name))) {
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } }),
    );
  }
}

expoExport('--platform', 'web', '--output-dir', 'dist');
rmSync(join(DIST, 'metadata.json'), { force: true });
await addFonts();
addServiceWorker();
addCompressedCopies();
