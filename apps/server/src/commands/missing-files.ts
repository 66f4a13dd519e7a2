import { InvalidArgumentError, Option } from 'commander';

function readCount(text: string) {
  if (!/^\d+$/.test(text)) throw new InvalidArgumentError('Give a number of files.');
  return Number(text);
}

/** With a number, so that a script that tolerates one lost photo still fails when a whole disk is absent. */
export const allowMissingOption = () =>
  new Option('--allow-missing <count>', 'go on if no more than this many cited files are missing or damaged')
    .argParser(readCount)
    .default(0);
