import { writeFile } from 'node:fs/promises';
import { deriveIndexes } from './indexes/deriveIndexes';
import { loadDeclarations } from './indexes/loadDeclarations';
import { runCommand } from './runCommand';

runCommand(async () => {
  await writeFile('firestore.indexes.json', `${JSON.stringify(deriveIndexes(await loadDeclarations()), null, 2)}\n`);
});
