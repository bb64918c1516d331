import { writeSync } from 'node:fs';

import { putRecord } from '../../src/domain/records/changes';
import { writeChanges } from '../../src/services/commitChanges';
import { getTransactionIds, openDatabaseFile } from './databaseFile';

/** Commits numbered transactions until it is killed, and prints each number once its commit has resolved. */
async function writeUntilKilled(filePath, firstNumber) {
  const { repository } = await openDatabaseFile(filePath);
  for (let number = firstNumber; ; number++) {
    const fields = { title: `T${number}`, body: 'lorem '.repeat(200) };
    const changes = getTransactionIds(number).map((id) => putRecord('note', id, fields));
    await writeChanges(repository, changes, new Date());
    writeSync(process.stdout.fd, `${number}\n`);
  }
}

void writeUntilKilled(process.argv[2], Number(process.argv[3]));
