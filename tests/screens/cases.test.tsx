import { screen } from '@testing-library/react-native';

import { listEntries } from '@/lib/journal/entryRepository';

import { catalogue } from '../../dev/node/contentLoader';
import { pressButton, pressControl, renderApp } from '../utils/renderApp';

describe('the Pattern filter', () => {
  beforeEach(async () => {
    await renderApp('/cases');
    await pressControl('radio', 'Pattern');
  });

  test('hides the other categories', () => {
    expect(screen.queryAllByRole('button', { name: /, (Object|Photography|Layout)$/ })).toEqual([]);
  });

  test('is still selected after a case is opened and closed', async () => {
    const { title } = catalogue.listCases().find(({ category }) => category === 'pattern');
    await pressButton(`${title.en}, Pattern`);
    await pressButton('Back');
    expect(screen.getByRole('radio', { name: 'Pattern' })).toBeChecked();
  });
});

describe('a case, with no entitlement', () => {
  const [designCase] = catalogue.listCases();
  const [firstParagraph] = designCase.breakdown.en.split('\n\n');
  let environment;

  beforeEach(async () => {
    environment = await renderApp(`/case/${designCase.id}`);
  });

  test('hides the breakdown at first', () => {
    expect(screen.queryByText(firstParagraph)).toBeNull();
  });

  test('shows the breakdown on request', async () => {
    await pressButton('Show breakdown');
    expect(screen.getByText(firstParagraph)).toBeOnTheScreen();
  });

  test('locates a tapped detail in the large image', async () => {
    await pressButton(designCase.details[1].text.en);
    expect(screen.getByLabelText('Detail 2 is outlined in the image')).toBeOnTheScreen();
  });

  test('saves a stamp with the case and its prompt to the journal', async () => {
    for (const name of ['Save to journal', 'Continue', 'Take photo', 'Save to journal', 'Save'])
      await pressButton(name);
    expect(await listEntries(environment.services.database)).toMatchObject([
      { sourceCaseId: designCase.id, note: expect.stringContaining(designCase.tryPrompt.en) },
    ]);
  });
});
