import { DOCUMENTS_USAGE, runDocumentsCommand } from './documents';
import { EXPORT_USAGE, runExportCommand } from './export';

const COMMANDS = [
  { name: 'documents', usage: DOCUMENTS_USAGE, run: runDocumentsCommand },
  { name: 'export', usage: EXPORT_USAGE, run: runExportCommand },
];

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}\nCause: ${describeError(error.cause)}` : error.message;
}

async function runCommand([commandName, ...args]: string[]): Promise<void> {
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (command) return command.run(args);
  const usageLines = COMMANDS.map(({ usage }) => `  npm run smoke -- ${usage}`);
  throw new Error(['Usage:', ...usageLines].join('\n'));
}

runCommand(process.argv.slice(2)).catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
