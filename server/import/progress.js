import { Presets, SingleBar } from 'cli-progress';

/** `over(title, items)` walks a list while a bar on `stream` shows how far it has come. */
export function createProgress(stream) {
  return {
    *over(title, items) {
      const format = `${title.padEnd(18)} {bar} {percentage}%`;
      const bar = new SingleBar({ stream, format, noTTYOutput: true }, Presets.legacy);
      bar.start(items.length, 0);
      try {
        for (const item of items) {
          yield item;
          bar.increment();
        }
      } finally {
        bar.stop();
      }
    },
  };
}
