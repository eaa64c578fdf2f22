import type { Difficulty } from '../core/piece';
import type { Passage } from './pattern';

export const DRILL_BPM = 100;

/** Each is 25 bars, one minute. They never change, or scores could not be compared between days. */
export const DRILL_PASSAGES: Record<Difficulty, readonly Passage[]> = {
  easy: [
    [3, 'x x x x'],
    [1, 'x x x .'],
    [2, 'x x xx x'],
    [2, 'xx x xx x'],
    [3, 'xx xx xx x'],
    [1, 'x . x .'],
    [1, 'x x x x'],
    [3, 'x x xxx x'],
    [3, 'xxx x xxx x'],
    [1, 'x . x .'],
    [2, 'xx x xxx x'],
    [1, 'xx xx xx x'],
    [1, 'x x x x'],
    [1, 'x . . .'],
  ],
  normal: [
    [2, { L: 'x . . .', R: 'x x x x' }],
    [2, { L: 'x . x .', R: 'x x x x' }],
    [2, { L: 'x x x x', R: 'x . . .' }],
    [2, { L: 'x x x x', R: 'x . x .' }],
    [4, { L: '. x . x', R: 'x x x x' }],
    [3, { L: 'x . x .', R: 'xx xx xx xx' }],
    [1, { L: 'x . . .', R: 'x . x .' }],
    [3, { L: 'x x x x', R: 'xx xx xx xx' }],
    [1, { L: 'x . x .', R: 'x . . .' }],
    [3, { L: '. x . x', R: 'xx xx xx xx' }],
    [2, { L: 'x . x .', R: 'x x x x' }],
  ],
  hard: [
    [1, { L: '. x .', R: 'x . x' }],
    [1, { L: 'x . x', R: '. x .' }],
    [1, { L: '. x .', R: 'x . x' }],
    [1, { L: 'x . x', R: '. x .' }],
    [4, { L: '.x .x .x', R: 'x x x' }],
    [2, { L: 'x . x .', R: 'x x x' }],
    [2, { L: 'x x x', R: 'x . x .' }],
    [2, { L: 'x x x', R: 'xxx xxx' }],
    [2, { L: 'xxx xxx', R: 'x x x' }],
    [2, { L: 'x x x x', R: 'xxx xxx' }],
    [2, { L: 'xxx xxx', R: 'x x x x' }],
    [2, { L: 'x x x', R: 'x x x x' }],
    [2, { L: 'x x x x', R: 'x x x' }],
    [1, { L: 'x . . .', R: 'x x x' }],
  ],
};
