import { listLearnedTerms, searchLearnedTerms } from '../glossary';

const hardLight = {
  id: 'hard-light',
  name: { en: 'hard light', zh: '硬光' },
  definition: { en: 'Sharp shadows.', zh: '影子清楚。' },
};
const rhythm = { id: 'rhythm', name: { en: 'rhythm', zh: '节奏' }, definition: { en: 'Repetition.', zh: '重复。' } };

function createRecordedLesson(terms, completedAt = '2027-01-09T10:00:00.000Z') {
  return { lesson: { terms }, record: { completedAt } };
}

test('an unfinished lesson adds no term', () => {
  expect(listLearnedTerms([createRecordedLesson([hardLight], null)])).toEqual([]);
});

test('a term taught by two lessons is listed once', () => {
  expect(listLearnedTerms([createRecordedLesson([hardLight]), createRecordedLesson([hardLight])])).toHaveLength(1);
});

test.each(['HARD', '硬光', 'shadows'])('"%s" finds the term', (query) => {
  const learnedTerms = listLearnedTerms([createRecordedLesson([hardLight, rhythm])]);
  expect(searchLearnedTerms(learnedTerms, query)).toMatchObject([{ term: hardLight }]);
});
