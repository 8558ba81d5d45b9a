import { z } from 'zod';

const MAX_FRAMES = 30;
const NAME = /^\w{1,60}$/;
const FRAME = /^[\w$.<>?]{1,80} [\w.-]{1,80}:\d{1,9}:\d{1,9}$/;

// "at render (address at /path/main.jsbundle:1:2048)", as Hermes and V8 print it. The path can name the phone's owner.
const STACK_LINE = /^\s+at (?:(?:async |new )?([\w$.<>?]+) .*?)?(?:.*[ (/])?([\w.-]+)(?:\?\S*)?(:\d+:\d+)\)?$/;

export const crashSchema = z.strictObject({
  name: z.string().regex(NAME),
  frames: z.array(z.string().regex(FRAME)).max(MAX_FRAMES),
  version: z.string().regex(/^[\w.+-]{1,32}$/),
});

// An error's message can hold what a viewer wrote, and a stack begins with it, so only the frames are taken.
export const describeCrash = (error, version) => {
  const { name, message, stack } = error instanceof Error ? error : { name: 'NonError' };
  const frames = (stack ?? '').split('\n')
    .slice(String(message).split('\n').length)
    .slice(0, MAX_FRAMES)
    .map((line) => STACK_LINE.exec(line.slice(0, 400)))
    .filter(Boolean)
    .map(([, caller = 'anonymous', file, position]) => `${caller} ${file}${position}`)
    .filter((frame) => FRAME.test(frame));
  return { name: NAME.test(name) ? name : 'Error', frames, version };
};
