#!/usr/bin/env node
import { readdirSync, readFileSync } from 'node:fs';
import { Command, CommanderError, Option } from 'commander';
import { importCompiled } from './commands/compiled.js';
import { EXIT_CODES } from './commands/exit-codes.js';
import { printable } from './commands/terminal.js';
import { readSettings } from './settings.js';

const { description, version } = JSON.parse(
  readFileSync(new URL('../package.json', import.meta.url), 'utf8'),
);

// From their folders, since asking the engine would load it before any subcommand needs it.
const LANGUAGES = readdirSync(new URL('../locales/', import.meta.url)).filter((name) =>
  /^[a-z]{2,3}$/.test(name),
);

/** Loads a subcommand only when it runs, so that `check` does not wait for the web server. */
const run =
  (file, name = 'default') =>
  async (...parsed) => {
    const command = parsed.at(-1);
    const url = new URL(`./commands/${file}.js`, import.meta.url);
    const { [name]: subcommand } = await (file === 'check' ? importCompiled(url) : import(url));
    await subcommand({
      args: command.args,
      options: command.opts(),
      settings: readSettings(process.env),
    });
  };

const languageOption = (help) => new Option('--language <code>', help).choices(LANGUAGES);
const OFFLINE_HELP = 'judge the address alone, and follow no link';

const program = new Command('url-safety-checker')
  .description(description)
  .version(version)
  .showHelpAfterError('Add --help to see how it is used.')
  .configureOutput({
    outputError: (message, write) => write(`${printable(message.trim().replace('\n(', ' ('))}\n`),
  })
  .exitOverride();

program
  .command('check')
  .description('check links and email addresses, with no account or server')
  .argument('[input...]', 'what to check; with none, each line of standard input')
  .addOption(
    new Option('--as <kind>', 'how to read the input').choices(['link', 'email', 'qr', 'share']),
  )
  .addOption(languageOption('the language of the reasons').default('en'))
  .option('--offline', OFFLINE_HELP)
  .option('--json', 'print one line of JSON for each input')
  .addHelpText(
    'after',
    `
Exit codes: 0 all Safe, 3 some not checked, 4 some Unknown, 5 some Risky (the highest applies);
1 the command failed, 2 wrong usage. With --json, 0 means that every input got its line.`,
  )
  .action(run('check'));

program
  .command('serve')
  .description('run the backend')
  .option('--port <number>', 'the port to listen on; 0 picks a free one (default: 4000)')
  .option('--offline', OFFLINE_HELP)
  .action(run('serve'));

program
  .command('token')
  .description('print a bearer token for an account, creating the account if need be')
  .argument('<email>')
  .action(run('token'));

program
  .command('announce')
  .description("publish a security update to the app's inbox")
  .requiredOption('--title <text>')
  .requiredOption('--body <text>')
  .option('--url <link>', 'an article that the update opens')
  .addOption(languageOption('only for people who use the app in this language'))
  .action(run('announce'));

const blocklist = program.command('blocklist').description('manage lists of known bad addresses');
blocklist
  .command('import')
  .description('load a list, in place of any earlier one of the same name')
  .argument('<file>')
  .option('--name <name>', "the list's name (default: the file's)")
  .action(run('blocklist', 'importFile'));
blocklist
  .command('list')
  .description("show each list's name, size and date")
  .action(run('blocklist', 'showLists'));
blocklist
  .command('remove')
  .description('remove a list')
  .argument('<name>')
  .action(run('blocklist', 'removeByName'));

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof CommanderError) {
    process.exitCode = error.exitCode === 0 ? 0 : EXIT_CODES.usage;
  } else {
    console.error(`error: ${printable(error.message)}`);
    process.exitCode = error.exitCode ?? EXIT_CODES.failed;
  }
}
