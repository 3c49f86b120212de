import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { program } from 'commander';
import { parse as parseYaml } from 'yaml';
import { buildOutline } from './buildOutline.js';

const DEFINITIONS_DIRECTORY = new URL('./definitions/', import.meta.url);
const OUTPUT_DIRECTORY = new URL('../../../server/content/outlines/', import.meta.url);

program
  .description('Builds server/content/outlines/<slug>.geojson from the files in definitions/.')
  .argument('[slug-prefixes...]', 'build only these outlines, such as "de-" or "fr-lyon"')
  .parse();
const [slugPrefixes] = program.processedArgs;
const isSelected = (slug) =>
  slugPrefixes.length === 0 || slugPrefixes.some((prefix) => slug.startsWith(prefix));

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
let outlineCount = 0;
for (const fileName of await readdir(DEFINITIONS_DIRECTORY)) {
  const definitions = parseYaml(await readFile(new URL(fileName, DEFINITIONS_DIRECTORY), 'utf8'));
  for (const slug of Object.keys(definitions).filter(isSelected)) {
    try {
      const outline = buildOutline(definitions[slug]);
      await writeFile(new URL(`${slug}.geojson`, OUTPUT_DIRECTORY), `${JSON.stringify(outline)}\n`);
      outlineCount += 1;
    } catch (error) {
      console.error(`${fileName}: ${slug}: ${error.message}`);
      process.exitCode = 1;
    }
  }
}
console.log(`Built ${outlineCount} outlines.`);
