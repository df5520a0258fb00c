import { parentPort } from 'node:worker_threads';
import { makeLesson } from './lesson.js';
import { makePuzzle } from './puzzle.js';

parentPort.on('message', ({ set, order }) => {
  parentPort.postMessage(set === 'lessons' ? makeLesson(order) : makePuzzle(order));
});
