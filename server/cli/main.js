#!/usr/bin/env node
import { Command } from 'commander';
import { addExportCommands } from './exports.js';
import { addImportCommands } from './imports.js';
import { addRecoveryCommands } from './recovery.js';
import { addServeCommands } from './serve.js';
import { addStaffCommands } from './staff.js';
import { addStoreKeyCommands } from './storeKeys.js';

// What this process writes holds personal data, so only its owner may read it.
process.umask(0o077);

const program = new Command('dispensary-delivery')
  .description(
    'The server and its tools. Settings are environment variables: see docs/operating.md.',
  )
  .configureOutput({
    // A suggestion joins the line of its error.
    outputError: (text, write) =>
      write(`${text.trim().replaceAll('\n', ' ')}\n`),
  });

addServeCommands(program);
addStaffCommands(program);
addStoreKeyCommands(program);

addImportCommands(program);
addExportCommands(program);
addRecoveryCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  // A refused connection arrives with a code and no message.
  console.error(`error: ${(error.message || error.code).split('\n')[0]}`);
  process.exit(1);
}
