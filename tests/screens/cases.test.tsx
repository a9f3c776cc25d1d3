import { screen } from '@testing-library/react-native';

import { listDrafts } from '@/lib/journal/draftRepository';
import { listEntries } from '@/lib/journal/entryRepository';

import { catalogue } from '../../dev/node/contentLoader';
import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { seedEntry } from '../../dev/seed/journal';
import { pressButton, pressControl, renderApp } from '../utils/renderApp';

const [designCase] = catalogue.listCases();

describe('the Pattern filter', () => {
  beforeEach(async () => {
    await renderApp('/cases');
    await pressControl('radio', 'Pattern');
  });

  test('shows only its category', () => {
    const shownCategories = ['Object', 'Pattern', 'Photography', 'Layout'].filter(
      (category) => screen.queryAllByRole('button', { name: new RegExp(`, ${category}$`) }).length > 0,
    );
    expect(shownCategories).toEqual(['Pattern']);
  });

  test('is still selected after a case is opened and closed', async () => {
    const { title } = catalogue.listCases().find(({ category }) => category === 'pattern');
    await pressButton(`${title.en}, Pattern`);
    await pressButton('Back');
    expect(screen.getByRole('radio', { name: 'Pattern' })).toBeChecked();
  });
});

describe('a case, with no entitlement', () => {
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

  test('leaves no prefilled note for the next photo when its camera is closed', async () => {
    for (const name of ['Save to journal', 'Continue', 'Close', 'Back']) await pressButton(name);
    await pressControl('tab', 'Camera');
    await pressButton('Take photo');
    expect(await listDrafts(environment.services.database)).toMatchObject([{ sourceCaseId: null, note: '' }]);
  });
});

test('a stamp links to its case, which lists that stamp', async () => {
  const environment = createNodeEnvironment();
  const entry = await seedEntry(environment, { note: 'My own try', sourceCaseId: designCase.id });
  await seedEntry(environment, { note: 'Unrelated' });
  await renderApp(`/entry/${entry.id}`, environment);
  await pressButton(/^From the case/);
  expect(screen.getByRole('button', { name: / · Today$/ })).toHaveTextContent('My own try');
});
