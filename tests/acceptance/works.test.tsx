import { screen } from '@testing-library/react-native';

import { listWorkVersions } from '@/lib/works/workRepository';

import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { seedWork } from '../../dev/seed/works';
import { pressButton, renderApp } from '../utils/renderApp';

describe('acceptance 10: an older version is restored and exported', () => {
  let environment, lesson;

  beforeEach(async () => {
    environment = createNodeEnvironment();
    lesson = await seedWork(environment);
    await renderApp(`/work/${lesson.id}`, environment);
    for (const name of ['History', /^Version 1,/, 'Restore as new version']) await pressButton(name);
  });

  test('the editor shows version 3', () => {
    expect(screen.getByRole('heading', { name: 'Version 3' })).toBeOnTheScreen();
  });

  test('version 3 has the images of version 1', async () => {
    const [thirdVersion, , firstVersion] = await listWorkVersions(environment.services.database, lesson.id);
    expect(thirdVersion.images).toEqual(firstVersion.images);
  });

  test('the share sheet receives a PDF with those two pages', async () => {
    await pressButton('Export');
    await pressButton(/^PDF/);
    const [{ bytes, ...file }] = environment.shareSheet.sharedFiles;
    const pageCount = new TextDecoder().decode(bytes).match(/<section>/g).length;
    expect({ ...file, pageCount }).toEqual({
      fileName: 'One day of light.pdf',
      mimeType: 'application/pdf',
      pageCount: 2,
    });
  });
});
