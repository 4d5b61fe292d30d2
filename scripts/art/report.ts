import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const READINGS = [
  ['Peso', '68,4 kg'],
  ['Masa grasa', '19,2 kg'],
  ['Masa muscular', '46,7 kg'],
  ['Masa ósea', '2,5 kg'],
  ['Agua corporal', '52,6 %'],
];

const PAGE = `<!doctype html><html lang="es"><meta charset="utf-8"><title>Informe de báscula (demo)</title>
<style>
  body { margin: 24mm; font: 13pt/1.5 sans-serif; color: #1c2a1e }
  h1 { margin: 0; color: #28502e }
  p { padding: 5mm; border-radius: 4mm; background: #eff6e0 }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 4mm 0; border-bottom: 1px solid #dce3d1; text-align: left }
  td { text-align: right }
</style>
<h1>Informe de báscula (demo)</h1>
<p>Este documento es un ejemplo de la demo de Mi Plan. Sus cifras son inventadas y no corresponden a ninguna persona.</p>
<table>${READINGS.map(([name, value]) => `<tr><th scope="row">${name}<td>${value}`).join('')}</table>`;

const file = fileURLToPath(new URL('../../server/demo-media/informe-demo.pdf', import.meta.url));
const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage();
await page.setContent(PAGE);
await page.pdf({ path: file, format: 'A4', printBackground: true, tagged: true });
await browser.close();
console.log(file);
