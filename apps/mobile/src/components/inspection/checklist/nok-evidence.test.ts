import { sampleAnswer } from '@loadgate/shared/testing';
import { withEvidenceFor } from './nok-evidence';

/** A step is a new verdict, or what is written or photographed under the present one. */
function reported(...steps) {
  let [answer, verdict] = [sampleAnswer('brakes', null), null];
  for (const step of steps) {
    if (step?.comment) answer = { ...answer, ...step };
    else if (step?.photo) answer = { ...answer, photoIds: [...answer.photoIds, step.photo] };
    else [answer, verdict] = [withEvidenceFor(answer, verdict, step), step];
  }
  return [answer.comment, ...answer.photoIds].filter(Boolean);
}

const defect = [{ comment: 'No brakes' }, { photo: 'leak' }];

test.each([
  ['a NOK changed to OK', ['nok', ...defect, 'ok'], []],
  ['a NOK changed to NA by way of a blank', ['nok', ...defect, null, 'na'], []],
  ['a defect photographed before it was answered', [{ photo: 'first' }, 'nok', ...defect, 'ok'], []],
  ['a slip to OK and back', ['nok', ...defect, 'ok', 'na', 'nok'], ['No brakes', 'leak']],
  ['a number that is NOK while half typed', [{ photo: 'gauge' }, 'nok', 'ok'], ['gauge']],
  ['an OK with a slip to NOK', ['ok', { comment: 'New' }, { photo: 'pad' }, 'nok', 'ok'], ['New', 'pad']],
  [
    'an OK with a defect withdrawn',
    ['ok', { comment: 'New' }, { photo: 'pad' }, 'nok', ...defect, 'ok'],
    ['New', 'pad'],
  ],
])('%s reports only what belongs to its verdict', (_, steps, expected) => {
  expect(reported(...steps)).toEqual(expected);
});
