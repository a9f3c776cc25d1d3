import { printToFileAsync } from 'expo-print';

import { pdfPrinter } from '../pdfPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

test('prints at A4 instead of the default US Letter', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///work.pdf' });
  await pdfPrinter.printHtml('<p>');
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<p>', width: 595, height: 842 }));
});

test('rejects a result without a uri', async () => {
  printToFileAsync.mockResolvedValue({});
  await expect(pdfPrinter.printHtml('<p>')).rejects.toThrow('without a uri');
});
